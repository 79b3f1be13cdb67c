/**
 * Prints the pose frames that the real model finds in a still image, which is frame 75 of
 * test/corpus/rendered/man_polo_rate3_baseline.mp4 at half size. LiteRT is an ES module that
 * defines globals, so it runs in a process of its own and not inside Jest.
 */
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import { createPixelBuffer, PLAIN_LAYOUT, type BufferLayout, type Picture } from './pixelBuffers';
import {
  createPoseTracker,
  decodeModelOutputs,
  prepareModelInput,
} from '../../lib/pose/processFrame';
import { loadPoseModel, type RunInference } from '../../scripts/pose/loadPoseModel';

const WIDTH = 180;
const HEIGHT = 320;
const FRAME_INTERVAL_MS = 200;
const SENSOR_LAYOUT: BufferLayout = {
  channelOrder: 'BGRA',
  rotationDegrees: 90,
  isMirrored: true,
  paddingByteCount: 64,
};

const bytes = gunzipSync(readFileSync(path.join(__dirname, 'zeroPose180x320.rgb.gz')));
const picture: Picture = Array.from({ length: HEIGHT }, (_, y) =>
  Array.from({ length: WIDTH }, (_, x) => [
    ...bytes.subarray((y * WIDTH + x) * 3, (y * WIDTH + x + 1) * 3),
  ]),
);

async function processImage(
  runInference: RunInference,
  image: Picture,
  layout: BufferLayout,
  frameCount: number,
) {
  const tracker = createPoseTracker();
  const buffer = createPixelBuffer(image, layout);
  const frames = [];
  for (let index = 0; index < frameCount; index++) {
    const outputs = await runInference(prepareModelInput(tracker, buffer));
    frames.push(decodeModelOutputs(tracker, outputs, index * FRAME_INTERVAL_MS));
  }
  return frames;
}

loadPoseModel().then(async (runInference) => {
  const upright = await processImage(runInference, picture, PLAIN_LAYOUT, 8);
  const fromSensor = await processImage(runInference, picture, SENSOR_LAYOUT, 2);
  console.log(JSON.stringify({ upright, fromSensor }));
});
