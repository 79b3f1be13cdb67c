import { Platform } from 'react-native';
import type { CameraFrameOutput } from 'react-native-vision-camera';
import { createWorkletRuntimeForThread } from 'react-native-vision-camera-worklets';
import { scheduleOnRuntime, type WorkletRuntime } from 'react-native-worklets';

import { createEmitter } from '@/lib/createEmitter';
import type { PoseFrame } from '@/lib/pose/types';
import type { PoseSource } from '@/services/camera';
import type { Clock } from '@/services/system';

import { createCaptureTimeline } from './captureTimeline';
import { getMsPerTimestampUnit } from './frameFormat';
import { installFrameProcessor } from './frameProcessor';
import { loadPoseModel } from './loadPoseModel';

export type CameraPoseSource = PoseSource & {
  /**
   * Emits frames until the returned function is called. `onError` receives the first frame error
   * only, because a fault repeats on every frame.
   */
  startStream(onError: (error: Error) => void): () => void;
};

type Stream = { onError: (error: Error) => void; hasFailed: boolean };

export function createPoseSource(frameOutput: CameraFrameOutput, clock: Clock): CameraPoseSource {
  const frames = createEmitter<PoseFrame>();
  const timeline = createCaptureTimeline();
  let activeStream: Stream | null = null;
  let modelLoad: Promise<void> | null = null;
  // The native frame callback does not keep its runtime alive; this reference does.
  let runtime: WorkletRuntime | undefined;

  function handlePoseFrame(frame: PoseFrame, processingMs: number): void {
    if (!activeStream) return;
    const arrivalMs = clock.getMonotonicMs() - processingMs;
    frames.emit({ ...frame, timeMs: timeline.convertTime(frame.timeMs, arrivalMs) });
  }

  function handleFrameError(message: string): void {
    if (!activeStream || activeStream.hasFailed) return;
    activeStream.hasFailed = true;
    activeStream.onError(new Error(`Frame processing failed: ${message}`));
  }

  async function installModel(): Promise<void> {
    const model = await loadPoseModel();
    runtime ??= createWorkletRuntimeForThread(frameOutput.thread);
    scheduleOnRuntime(runtime, installFrameProcessor, {
      frameOutput,
      model,
      msPerTimestampUnit: getMsPerTimestampUnit(Platform.OS),
      onPoseFrame: handlePoseFrame,
      onError: handleFrameError,
    });
  }

  return {
    subscribe: frames.subscribe,
    loadModel() {
      modelLoad ??= installModel().catch((error: unknown) => {
        modelLoad = null;
        throw error;
      });
      return modelLoad;
    },
    startStream(onError) {
      const stream = { onError, hasFailed: false };
      activeStream = stream;
      timeline.reset();
      return () => {
        if (activeStream === stream) activeStream = null;
      };
    },
  };
}
