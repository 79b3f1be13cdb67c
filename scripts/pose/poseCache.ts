import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';

import type { PoseFrame } from '@/lib/pose/types';

import { REPOSITORY_DIRECTORY } from '../commandLine';
import type { FrameSampling } from './frameSampling';
import { POSE_MODEL_PATH } from './loadPoseModel';

const CACHE_DIRECTORY = path.join(REPOSITORY_DIRECTORY, '.cache', 'poses');
const PIPELINE_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'lib', 'pose');
const NODE_PIPELINE_FILES = ['frameSampling.ts', 'readVideoFrames.ts'];

/** The path changes with the video, the sampling, the model and the source of the pipeline. */
export function getCachePath(videoPath: string, sampling: FrameSampling): string {
  const inputPaths = [
    videoPath,
    POSE_MODEL_PATH,
    ...readdirSync(PIPELINE_DIRECTORY).map((name) => path.join(PIPELINE_DIRECTORY, name)),
    ...NODE_PIPELINE_FILES.map((name) => path.join(__dirname, name)),
  ];
  const hash = createHash('sha256').update(JSON.stringify(sampling));
  inputPaths.forEach((inputPath) => hash.update(readFileSync(inputPath)));
  return path.join(CACHE_DIRECTORY, `${hash.digest('hex')}.json`);
}

export function readCachedFrames(cachePath: string): PoseFrame[] | null {
  return existsSync(cachePath) ? JSON.parse(readFileSync(cachePath, 'utf8')) : null;
}

/** Writes through a temporary file, so that an interrupted run leaves no truncated entry. */
export function writeCachedFrames(cachePath: string, frames: PoseFrame[]): void {
  const temporaryPath = `${cachePath}.${process.pid}.tmp`;
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  writeFileSync(temporaryPath, JSON.stringify(frames));
  renameSync(temporaryPath, cachePath);
}
