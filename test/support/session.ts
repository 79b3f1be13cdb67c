import { act, screen } from '@testing-library/react-native';

import { createPoseSequence } from './poseSequences';
import { advanceTime, pressButton, type TestServices } from './renderApp';

function emitFrameOnTime(services: TestServices, frame) {
  jest.advanceTimersByTime(Math.max(0, frame.timeMs - services.clock.getMonotonicMs()));
  services.poseSource.emitFrame(frame);
}

/** Emits each frame at its own time, and runs the timers that fall between the frames. */
export async function playFrames(services: TestServices, frames) {
  for (const frame of frames) act(() => emitFrameOnTime(services, frame));
  await advanceTime();
}

/** Faster, for when what the screen shows between the frames does not matter. */
export async function playFramesInOneRender(services: TestServices, frames) {
  act(() => frames.forEach((frame) => emitFrameOnTime(services, frame)));
  await advanceTime();
}

/** A synthetic person whose frames begin now. */
export function createPerson(services: TestServices, options = {}) {
  return createPoseSequence({ startMs: services.clock.getMonotonicMs(), ...options });
}

/** Goes from Practice to an armed Live Session, throws `punchCount` punches, and returns the person. */
export async function startSession(services: TestServices, punchCount = 0) {
  await pressButton('Start');
  const person = createPerson(services);
  await playFramesInOneRender(services, person.holdZeroPose());
  await playFramesInOneRender(services, person.punchAlternately(punchCount));
  return person;
}

export function getLiveCount() {
  return Number(screen.getByLabelText(/^Session count/).props.children.replace(',', ''));
}

export function countSounds(services: TestServices, soundName) {
  return services.soundPlayer.play.mock.calls.filter(([name]) => name === soundName).length;
}

export function getSpokenTexts(services: TestServices) {
  return services.speechSynthesizer.speak.mock.calls.map(([text]) => text);
}

export function getPreview() {
  return screen.getByTestId('camera-preview', { includeHiddenElements: true });
}
