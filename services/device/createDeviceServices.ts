import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { Services } from '../types';
import { appLifecycle } from './appLifecycle';
import { createCameraServices } from './camera/createCameraServices';
import { createClipStorage } from './clipStorage';
import { systemClock } from './clock';
import { diagnosticsSink } from './diagnosticsSink';
import { fileExchange } from './fileExchange';
import { haptics } from './haptics';
import { network } from './network';
import { createSoundPlayer } from './soundPlayer';
import { createSpeechSynthesizer } from './speechSynthesizer';
import { createWakeLock } from './wakeLock';
import { createWatchBridge } from './watch/createWatchBridge';

export function createDeviceServices(): Services {
  return {
    ...createCameraServices(systemClock),
    appLifecycle,
    clipStorage: createClipStorage(),
    clock: systemClock,
    diagnosticsSink,
    fileExchange,
    haptics,
    idGenerator: { createUuid: randomUUID },
    network,
    soundPlayer: createSoundPlayer(),
    speechSynthesizer: createSpeechSynthesizer(),
    storage: AsyncStorage,
    wakeLock: createWakeLock(),
    watchBridge: createWatchBridge(),
  };
}
