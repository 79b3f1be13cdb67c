import { act, screen } from '@testing-library/react-native';
import { createAudioPlayer } from 'expo-audio';

import { SkeletonOverlay } from '@/app/session/SkeletonOverlay';
import { createSession } from '@/dev/recordFactories';
import { createSoundPlayer } from '@/services/device/soundPlayer';
import { pressButton, renderApp, TODAY } from '@/test/support/renderApp';
import {
  countSounds,
  createPerson,
  getSpokenTexts,
  playFrames,
  playFramesInOneRender,
  startSession,
} from '@/test/support/session';

jest.mock('expo-audio', () => ({
  setAudioModeAsync: async () => {},
  setIsAudioActiveAsync: async () => {},
  createAudioPlayer: jest.fn(() => ({ addListener: () => {}, play: () => {} })),
}));

describe('feedback', () => {
  test('each punch taps', async () => {
    const services = await renderApp();
    await startSession(services, 2);
    expect(services.haptics.play.mock.calls).toEqual([['tap'], ['tap']]);
  });

  test("the total is spoken in the app's language", async () => {
    const services = await renderApp({ records: { settings: { language: 'ja' } } });
    await pressButton('稽古を始める');
    const person = createPerson(services);

    await playFramesInOneRender(services, [
      ...person.holdZeroPose(),
      ...person.punchAlternately(10),
    ]);

    expect(services.speechSynthesizer.speak).toHaveBeenLastCalledWith('10', 'ja-JP');
  });

  test('nothing sounds with sounds off', async () => {
    const services = await renderApp({ records: { settings: { soundOn: false } } });
    await startSession(services, 2);
    expect(services.soundPlayer.play).not.toHaveBeenCalled();
  });

  test('nothing is spoken with the voice off', async () => {
    const services = await renderApp({ records: { settings: { voiceOn: false } } });
    await startSession(services, 10);
    expect(services.speechSynthesizer.speak).not.toHaveBeenCalled();
  });

  test('leaving the view shows and speaks "Step back into view"', async () => {
    const services = await renderApp();
    const person = await startSession(services, 2);

    await playFrames(services, person.leaveView(3500));

    expect(screen.getByText('Step back into view')).toBeOnTheScreen();
    expect(getSpokenTexts(services).at(-1)).toMatch(/^Step back\sinto view$/);
  });

  test('a goal that was celebrated today is not celebrated again after it is raised', async () => {
    const services = await renderApp({
      records: {
        settings: { dailyGoal: 20 },
        sessions: [createSession({ id: 'earlier', localDate: TODAY, count: 18 })],
        lastCelebrationDate: TODAY,
      },
    });
    await startSession(services, 3);
    expect(countSounds(services, 'celebration')).toBe(0);
  });

  test('a goal that a watch run passes mid-session is celebrated at the next punch', async () => {
    const services = await renderApp();
    const person = await startSession(services, 2);
    const run = createSession({ id: 'run', localDate: TODAY, count: 120 });

    act(() => {
      services.watchBridge.setLinked(true);
      services.watchBridge.finishSession({ ...run, sessionId: services.idGenerator.createUuid() });
    });
    await playFrames(services, person.punchAlternately(2));

    expect(countSounds(services, 'celebration')).toBe(1);
  });

  test('a goal that was met before the session is not celebrated', async () => {
    const services = await renderApp({
      records: { sessions: [createSession({ id: 'earlier', localDate: TODAY, count: 120 })] },
    });
    await startSession(services, 1);
    expect(countSounds(services, 'celebration')).toBe(0);
  });
});

describe('cost', () => {
  test('5,000 punches give 5,000 ticks and 500 announcements without another player', async () => {
    const services = await renderApp();
    const { prepare, play } = createSoundPlayer();
    Object.assign(services.soundPlayer, { prepare, play: jest.fn(play) });
    const person = await startSession(services);
    const expectedPlayerCount = jest.mocked(createAudioPlayer).mock.calls.length;
    services.speechSynthesizer.speak.mockClear();

    await playFramesInOneRender(services, person.punchAlternately(5000, 200));

    expect(countSounds(services, 'tick')).toBe(5000);
    expect(getSpokenTexts(services)).toHaveLength(500);
    expect(createAudioPlayer).toHaveBeenCalledTimes(expectedPlayerCount);
  });

  test('a frame without a count renders only the overlay', async () => {
    const services = await renderApp();
    const person = await startSession(services, 1);
    // A component that renders again gives its children new props objects.
    const previousProps = new Set(screen.UNSAFE_root.findAll(() => true).map(({ props }) => props));

    await playFrames(services, person.hold(33));

    const updatedSubtrees = screen.UNSAFE_root.findAll(({ props }) => !previousProps.has(props), {
      deep: false,
    });
    expect(updatedSubtrees.map(({ parent }) => parent.type)).toEqual([SkeletonOverlay]);
  });
});
