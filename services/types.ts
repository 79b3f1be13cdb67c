import type { WatchBridge } from '@/lib/watch/types';

import type { Camera, PoseSource } from './camera';
import type { ClipRecorder } from './clipRecorder';
import type { ClipStorage } from './clipStorage';
import type { DiagnosticsSink } from './diagnosticsSink';
import type { Haptics, SoundPlayer, SpeechSynthesizer } from './feedback';
import type { FileExchange } from './fileExchange';
import type { KeyValueStorage } from './keyValueStorage';
import type { AppLifecycle, Clock, IdGenerator, Network, WakeLock } from './system';

/** Everything that needs hardware or differs in tests. An entry point hands it to `App`. */
export type Services = {
  appLifecycle: AppLifecycle;
  camera: Camera;
  clipRecorder: ClipRecorder;
  clipStorage: ClipStorage;
  clock: Clock;
  diagnosticsSink: DiagnosticsSink;
  fileExchange: FileExchange;
  haptics: Haptics;
  idGenerator: IdGenerator;
  network: Network;
  poseSource: PoseSource;
  soundPlayer: SoundPlayer;
  speechSynthesizer: SpeechSynthesizer;
  storage: KeyValueStorage;
  wakeLock: WakeLock;
  watchBridge: WatchBridge;
};
