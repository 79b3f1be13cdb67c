import { createPoseTracker, decodeModelOutputs, prepareModelInput } from '@/lib/pose/processFrame';
import type { PoseFrame } from '@/lib/pose/types';

import { createFrameFilter, type FrameSampling } from './frameSampling';
import type { RunInference } from './loadPoseModel';
import { readVideoFrames } from './readVideoFrames';

/** Runs the app's pose pipeline over a video file. */
export async function extractPoseFrames(
  videoPath: string,
  sampling: FrameSampling,
  runInference: RunInference,
): Promise<PoseFrame[]> {
  const tracker = createPoseTracker();
  const shouldKeepFrame = createFrameFilter(sampling);
  const frames: PoseFrame[] = [];
  for await (const { timeMs, buffer } of readVideoFrames(videoPath)) {
    if (!shouldKeepFrame(timeMs)) continue;
    const outputs = await runInference(prepareModelInput(tracker, buffer));
    frames.push(decodeModelOutputs(tracker, outputs, timeMs));
  }
  return frames;
}
