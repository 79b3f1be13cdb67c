import type { TfliteModel } from 'react-native-fast-tflite';
import type { CameraFrameOutput } from 'react-native-vision-camera';
import { scheduleOnRN } from 'react-native-worklets';

import { createPoseTracker, decodeModelOutputs, prepareModelInput } from '@/lib/pose/processFrame';
import type { PoseFrame } from '@/lib/pose/types';

import { getPixelBuffer } from './frameFormat';

type FrameProcessorOptions = {
  frameOutput: CameraFrameOutput;
  model: TfliteModel;
  msPerTimestampUnit: number;
  /** Runs on the React Native runtime. `frame.timeMs` is on the camera's clock. */
  onPoseFrame: (frame: PoseFrame, processingMs: number) => void;
  /** Runs on the React Native runtime. */
  onError: (message: string) => void;
};

/** Runs once on the frame output's runtime, which then owns the tracker and its tensor. */
export function installFrameProcessor(options: FrameProcessorOptions): void {
  'worklet';
  const { frameOutput, model, msPerTimestampUnit, onPoseFrame, onError } = options;
  const tracker = createPoseTracker();

  frameOutput.setOnFrameCallback((frame) => {
    try {
      const startMs = performance.now();
      const outputs = model.runSync([prepareModelInput(tracker, getPixelBuffer(frame))]);
      const poseFrame = decodeModelOutputs(tracker, outputs, frame.timestamp * msPerTimestampUnit);
      scheduleOnRN(onPoseFrame, poseFrame, performance.now() - startMs);
    } catch (error) {
      scheduleOnRN(onError, String(error));
    } finally {
      frame.dispose();
    }
    return true;
  });
}
