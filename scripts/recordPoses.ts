/** `npm run record-poses` writes the landmarks of each video in dev/recordings/ beside it. */
import { readdirSync, writeFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';

import { encodeFrame } from '@/dev/recordings/recordingFormat';

import { REPOSITORY_DIRECTORY, runCommand } from './commandLine';
import { EVERY_FRAME } from './pose/frameSampling';
import { loadPoseFrames } from './pose/loadPoseFrames';

const RECORDING_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'dev', 'recordings');

runCommand(async () => {
  const videoPaths = readdirSync(RECORDING_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.mp4'))
    .map((fileName) => path.join(RECORDING_DIRECTORY, fileName));
  const framesByVideo = await loadPoseFrames(videoPaths, EVERY_FRAME, availableParallelism());
  videoPaths.forEach((videoPath, index) => {
    const rows = framesByVideo[index]!.map((frame) => JSON.stringify(encodeFrame(frame)));
    writeFileSync(videoPath.replace(/mp4$/, 'json'), `[\n${rows.join(',\n')}\n]\n`);
  });
});
