import { createCropBuffers, cropFrame, getUprightSize, type CropBuffers } from './cropFrame';
import { decodeDetection } from './decodeDetection';
import { createRoiTracking, getNextRoi, updateRoiTracking, type RoiTracking } from './roiTracking';
import type { PixelBuffer, PoseFrame, Size } from './types';

/**
 * The mutable state of one stream of frames. Each frame takes two steps around the inference call,
 * which is synchronous on the phone and asynchronous in Node:
 *
 *     const input = prepareModelInput(tracker, pixelBuffer);
 *     const poseFrame = decodeModelOutputs(tracker, model.runSync([input]), timeMs);
 */
type PoseTracker = { cropBuffers: CropBuffers; frameSize: Size; roiTracking: RoiTracking };

/** Allocates the input tensor. Call it once, on the runtime that processes the frames. */
export function createPoseTracker(): PoseTracker {
  'worklet';
  return {
    cropBuffers: createCropBuffers(),
    frameSize: { width: 0, height: 0 },
    roiTracking: createRoiTracking(),
  };
}

/** Returns the model's input. The next call overwrites the same memory. */
export function prepareModelInput(tracker: PoseTracker, buffer: PixelBuffer): ArrayBuffer {
  'worklet';
  const frameSize = getUprightSize(buffer);
  const { width, height } = tracker.frameSize;
  if (frameSize.width !== width || frameSize.height !== height) {
    tracker.frameSize = frameSize;
    tracker.roiTracking = createRoiTracking();
  }
  cropFrame(buffer, getNextRoi(tracker.roiTracking, frameSize), tracker.cropBuffers);
  return tracker.cropBuffers.tensor.buffer;
}

/** Turns the model's outputs, in any order, for the last prepared input into a pose. */
export function decodeModelOutputs(
  tracker: PoseTracker,
  outputs: readonly ArrayBuffer[],
  timeMs: number,
): PoseFrame {
  'worklet';
  const { frameSize, roiTracking } = tracker;
  const detection = decodeDetection(outputs, getNextRoi(roiTracking, frameSize));
  tracker.roiTracking = updateRoiTracking(roiTracking, detection, frameSize, timeMs);
  // A search can see a person in an empty room, so its find is reported from the next frame on.
  const lock = roiTracking.lock && tracker.roiTracking.lock;
  return { timeMs, ...frameSize, pose: lock?.pose ?? null };
}
