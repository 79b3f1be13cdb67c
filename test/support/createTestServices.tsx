import { randomUUID } from 'node:crypto';
import { View } from 'react-native';

import { createFakeAppLifecycle } from '@/dev/fakes/appLifecycle';
import { createFakeCamera } from '@/dev/fakes/camera';
import { createFakeClipRecorder } from '@/dev/fakes/clipRecorder';
import { createFakeClipStorage } from '@/dev/fakes/clipStorage';
import { createFakeNetwork } from '@/dev/fakes/network';
import { createFakePoseSource } from '@/dev/fakes/poseSource';
import { createFakeStorage } from '@/dev/fakes/storage';
import { createFakeWatchBridge } from '@/dev/fakes/watchBridge';
import { systemClock } from '@/services/device/clock';

import { createFakeFileExchange } from './fileExchange';

/** Tests read the camera's state from this view's props. */
function TestPreview(props) {
  return <View testID="camera-preview" {...props} />;
}

/** Fakes and spies for every service. The clock follows Jest's fake timers. */
export function createTestServices(storageRows = {}) {
  const clock = { ...systemClock };
  const releaseWakeLock = jest.fn();
  const clipStorage = createFakeClipStorage();
  return {
    appLifecycle: createFakeAppLifecycle(),
    camera: createFakeCamera({ Preview: TestPreview }),
    clipRecorder: createFakeClipRecorder({ clock, clipStorage }),
    clipStorage,
    clock,
    diagnosticsSink: { send: jest.fn(async () => []) },
    fileExchange: createFakeFileExchange(),
    haptics: { play: jest.fn() },
    idGenerator: { createUuid: randomUUID },
    network: createFakeNetwork(),
    poseSource: createFakePoseSource(),
    soundPlayer: { prepare: jest.fn(async () => {}), play: jest.fn() },
    speechSynthesizer: { prepare: jest.fn(async () => {}), speak: jest.fn(), stop: jest.fn() },
    storage: createFakeStorage(storageRows),
    wakeLock: { acquire: jest.fn(() => releaseWakeLock), release: releaseWakeLock },
    watchBridge: createFakeWatchBridge({ clock }),
  };
}
