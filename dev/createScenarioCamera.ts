import type { PoseSource } from '@/services/camera';

import { createFakeCamera, type FakeCamera } from './fakes/camera';
import { FailingPreview } from './fakes/FailingPreview';
import { createFakePoseSource } from './fakes/poseSource';
import type { Scenario } from './scenario';

const SLOW_MODEL_LOAD_MS = 6000;

const MODEL_LOADERS: Record<Scenario['model'], PoseSource['loadModel']> = {
  working: async () => {},
  slow: () => new Promise((resolve) => setTimeout(resolve, SLOW_MODEL_LOAD_MS)),
  failing: () => Promise.reject(new Error('The fake pose model failed to load.')),
};

export function createScenarioCamera(scenario: Scenario): {
  camera: FakeCamera;
  poseSource: PoseSource;
} {
  const poseSource = createFakePoseSource(MODEL_LOADERS[scenario.model]);
  const camera = createFakeCamera({
    Preview: FailingPreview,
    permission:
      scenario.camera === 'denied' || scenario.camera === 'undetermined'
        ? scenario.camera
        : 'granted',
    facings: scenario.camera === 'missing' ? [] : ['front', 'rear'],
  });
  return { camera, poseSource };
}
