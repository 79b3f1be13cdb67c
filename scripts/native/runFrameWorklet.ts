import type { TfliteModel } from 'react-native-fast-tflite';
import type { CameraFrameOutput, Frame } from 'react-native-vision-camera';

import type { PoseFrame } from '@/lib/pose/types';
import type { installFrameProcessor } from '@/services/device/camera/frameProcessor';

import type { ExportedBundle } from './exportedBundle';
import { loadBundledModule } from './loadBundledModule';
import { copyToWorkletRuntime } from './workletRuntime';

const FRAME_PROCESSOR_SOURCE = '/services/device/camera/frameProcessor.ts';
/** Three seconds at 10 frames a second: long enough to lock on, follow and probe. */
export const SYNTHETIC_FRAME_COUNT = 30;

function scheduleOnRN(callback: (...args: unknown[]) => void, ...args: unknown[]): void {
  callback(...structuredClone(args));
}

/** BlazePose's presence, landmark, world landmark and heatmap outputs for a still subject. */
function createModelOutputs(): ArrayBuffer[] {
  return [
    new Float32Array([1]),
    Float32Array.from({ length: 39 * 5 }, (_, index) => (index * 7) % 256),
    Float32Array.from({ length: 39 * 3 }, (_, index) => index / 100),
    new Float32Array(64 * 64 * 39).fill(1),
  ].map((tensor) => tensor.buffer);
}

function createFrame(frameIndex: number): Frame {
  const frame: Partial<Frame> = {
    width: 128,
    height: 72,
    bytesPerRow: 128 * 4,
    pixelFormat: 'rgb-rgba-8-bit',
    orientation: 'left',
    isMirrored: false,
    timestamp: frameIndex * 100,
    getPlanes: () => [],
    getPixelBuffer: () => new ArrayBuffer(128 * 72 * 4),
    dispose: () => {},
  };
  return frame as Frame;
}

/** Runs the bundle's serialised frame worklet on synthetic frames and returns what it emits. */
export function runFrameWorklet(bundle: ExportedBundle): PoseFrame[] {
  const moduleExports = loadBundledModule(bundle, FRAME_PROCESSOR_SOURCE, {
    '/node_modules/react-native-worklets/': { scheduleOnRN },
  });
  const bundledWorklet = moduleExports.installFrameProcessor as typeof installFrameProcessor;
  const install = copyToWorkletRuntime(bundledWorklet, [scheduleOnRN]);

  const poseFrames: PoseFrame[] = [];
  const model: Partial<TfliteModel> = { runSync: createModelOutputs };
  const frameOutput: Partial<CameraFrameOutput> = {
    setOnFrameCallback(onFrame) {
      for (let index = 0; index < SYNTHETIC_FRAME_COUNT; index++) onFrame?.(createFrame(index));
    },
  };
  install({
    frameOutput: frameOutput as CameraFrameOutput,
    model: model as TfliteModel,
    msPerTimestampUnit: 1,
    onPoseFrame: (poseFrame) => poseFrames.push(poseFrame),
    onError: (message) => {
      throw new Error(`The frame worklet failed: ${message}`);
    },
  });
  return poseFrames;
}
