import type { PoseFrame } from '@/lib/pose/types';
import type { PoseSource } from '@/services/camera';

import { createFakeCamera, type FakeCamera } from './fakes/camera';
import type { SkippableClock } from './fakes/clock';
import { createReplayPreview } from './fakes/createReplayPreview';
import { FailingPreview } from './fakes/FailingPreview';
import { createFakePoseSource } from './fakes/poseSource';
import { RECORDINGS } from './recordings/recordings';
import type { Scenario } from './scenario';

const SLOW_MODEL_LOAD_MS = 6000;
const FRAME_INTERVAL_MS = 33;

/** A right and a left punch of the `steady` recording, which repeat without a jump. */
const PUNCH_PAIR_FRAMES = RECORDINGS.steady.frames.filter(
  ({ timeMs }) => timeMs >= 4400 && timeMs < 5400,
);

const MODEL_LOADERS: Record<Scenario['model'], PoseSource['loadModel']> = {
  working: async () => {},
  slow: () => new Promise((resolve) => setTimeout(resolve, SLOW_MODEL_LOAD_MS)),
  failing: () => Promise.reject(new Error('The fake pose model failed to load.')),
};

export function createScenarioCamera(
  scenario: Scenario,
  clock: SkippableClock,
): { camera: FakeCamera; poseSource: PoseSource; cameraActions: Record<string, () => void> } {
  const poseSource = createFakePoseSource(MODEL_LOADERS[scenario.model]);
  let isPersonHidden = false;

  function emitFrame(frame: PoseFrame, ageMs: number): void {
    const pose = isPersonHidden ? null : frame.pose;
    poseSource.emitFrame({ ...frame, pose, timeMs: clock.getMonotonicMs() - ageMs });
  }

  function skipPunches(punchCount: number): void {
    for (let punchIndex = 0; punchIndex < punchCount; punchIndex += 2) {
      for (const frame of PUNCH_PAIR_FRAMES) {
        clock.skipTime(FRAME_INTERVAL_MS);
        emitFrame(frame, 0);
      }
    }
  }

  const camera = createFakeCamera({
    Preview:
      scenario.camera === 'failing'
        ? FailingPreview
        : createReplayPreview(RECORDINGS[scenario.recording], emitFrame),
    permission:
      scenario.camera === 'denied' || scenario.camera === 'undetermined'
        ? scenario.camera
        : 'granted',
    facings: scenario.camera === 'missing' ? [] : ['front', 'rear'],
  });

  return {
    camera,
    poseSource,
    cameraActions: {
      'Hide or show the person': () => {
        isPersonHidden = !isPersonHidden;
      },
      'Skip five minutes': () => clock.skipTime(5 * 60_000),
      'Skip 1,000 punches': () => skipPunches(1_000),
      'Skip 10,000 punches': () => skipPunches(10_000),
    },
  };
}
