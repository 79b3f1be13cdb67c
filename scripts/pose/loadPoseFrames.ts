import { fork, type ChildProcess } from 'node:child_process';
import path from 'node:path';

import type { PoseFrame } from '@/lib/pose/types';

import type { FrameSampling } from './frameSampling';
import { getCachePath, readCachedFrames, writeCachedFrames } from './poseCache';
import type { PoseRequest, PoseResponse } from './poseWorker';

function requestFrames(worker: ChildProcess, request: PoseRequest): Promise<PoseFrame[]> {
  return new Promise((resolve, reject) => {
    const handleExit = (): void =>
      reject(new Error(`The pose worker exited while it read ${request.videoPath}.`));
    worker.once('exit', handleExit);
    worker.once('message', (response: PoseResponse) => {
      worker.off('exit', handleExit);
      if ('frames' in response) resolve(response.frames);
      else reject(new Error(response.errorMessage));
    });
    worker.send(request);
  });
}

/**
 * Returns the pose frames of each video, in order: from the cache, or else from one of
 * `workerCount` child processes. Progress goes to stderr.
 */
export async function loadPoseFrames(
  videoPaths: string[],
  sampling: FrameSampling,
  workerCount: number,
): Promise<PoseFrame[][]> {
  const jobs = videoPaths.map((videoPath) => {
    const cachePath = getCachePath(videoPath, sampling);
    return { videoPath, cachePath, frames: readCachedFrames(cachePath) };
  });
  const queue = jobs.filter((job) => !job.frames);
  const uncachedCount = queue.length;
  let completedCount = 0;

  const drainQueue = async (worker: ChildProcess): Promise<void> => {
    for (let job = queue.shift(); job; job = queue.shift()) {
      job.frames = await requestFrames(worker, { videoPath: job.videoPath, sampling });
      writeCachedFrames(job.cachePath, job.frames);
      console.error(`[${++completedCount}/${uncachedCount}] ${path.basename(job.videoPath)}`);
    }
  };

  const workers = Array.from({ length: Math.min(workerCount, uncachedCount) }, () =>
    fork(path.join(__dirname, 'poseWorker.ts')),
  );
  try {
    await Promise.all(workers.map(drainQueue));
  } finally {
    workers.forEach((worker) => worker.kill());
  }
  return jobs.map((job) => job.frames!);
}
