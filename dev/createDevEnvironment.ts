import { randomUUID } from 'expo-crypto';

import { systemClock } from '@/services/device/clock';
import { diagnosticsSink } from '@/services/device/diagnosticsSink';
import { createSoundPlayer } from '@/services/device/soundPlayer';
import { createSpeechSynthesizer } from '@/services/device/speechSynthesizer';
import type { Services } from '@/services/types';

import { createScenarioCamera } from './createScenarioCamera';
import { createScenarioClips } from './createScenarioClips';
import { createScenarioRecords } from './createScenarioRecords';
import { createScenarioStorage } from './createScenarioStorage';
import { createScenarioWatch } from './createScenarioWatch';
import { createFakeAppLifecycle } from './fakes/appLifecycle';
import { createSkippableClock } from './fakes/clock';
import { fileExchange } from './fakes/fileExchange';
import { createFakeNetwork } from './fakes/network';
import type { Scenario } from './scenario';

const CALL_DURATION_MS = 1000;

type DevEnvironment = {
  scenario: Scenario;
  services: Services;
  /** Events that hardware would cause, by their label in the scenario picker. */
  actions: Record<string, () => void>;
};

const soundPlayer = createSoundPlayer();
const speechSynthesizer = createSpeechSynthesizer();

export function createDevEnvironment(scenario: Scenario): DevEnvironment {
  const today = systemClock.getLocalDate(systemClock.getCurrentDate());
  const { records, clipRecorder, clipStorage } = createScenarioClips(
    scenario,
    createScenarioRecords(scenario, today),
  );
  const { storage, clearFaults } = createScenarioStorage(scenario, records);
  const clock = createSkippableClock();
  const { camera, poseSource, cameraActions } = createScenarioCamera(scenario, clock);
  const { watchBridge, watchActions } = createScenarioWatch(scenario);
  const appLifecycle = createFakeAppLifecycle();

  return {
    scenario,
    services: {
      appLifecycle,
      camera,
      clipRecorder,
      clipStorage,
      clock,
      diagnosticsSink,
      fileExchange,
      haptics: { play: () => {} },
      idGenerator: { createUuid: randomUUID },
      network: createFakeNetwork(),
      poseSource,
      soundPlayer,
      speechSynthesizer,
      storage,
      wakeLock: { acquire: () => () => {} },
      watchBridge,
    },
    actions: {
      'Incoming call': () => {
        appLifecycle.setForeground(false);
        setTimeout(() => appLifecycle.setForeground(true), CALL_DURATION_MS);
      },
      'Revoke camera permission': () => {
        appLifecycle.setForeground(false);
        camera.setPermission('denied');
        appLifecycle.setForeground(true);
      },
      'Repair storage': clearFaults,
      ...cameraActions,
      ...watchActions,
    },
  };
}
