/** The child process of `loadPoseFrames`. It answers each request with one response. */
import type { PoseFrame } from '@/lib/pose/types';

import { extractPoseFrames } from './extractPoseFrames';
import type { FrameSampling } from './frameSampling';
import { loadPoseModel } from './loadPoseModel';

export type PoseRequest = { videoPath: string; sampling: FrameSampling };
export type PoseResponse = { frames: PoseFrame[] } | { errorMessage: string };

const modelPromise = loadPoseModel();

async function createResponse({ videoPath, sampling }: PoseRequest): Promise<PoseResponse> {
  try {
    return { frames: await extractPoseFrames(videoPath, sampling, await modelPromise) };
  } catch (error) {
    return { errorMessage: (error as Error).message };
  }
}

process.on('message', async (request: PoseRequest) => {
  process.send?.(await createResponse(request));
});
