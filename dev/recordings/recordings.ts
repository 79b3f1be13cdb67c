import type { PoseFrame } from '@/lib/pose/types';

import coveredLensRows from './coveredLens.json';
import fastRows from './fast.json';
import longRows from './long.json';
import { decodeFrame } from './recordingFormat';
import restRows from './rest.json';
import steadyRows from './steady.json';
import tooFarRows from './tooFar.json';

type RecordingId = 'steady' | 'fast' | 'rest' | 'coveredLens' | 'long' | 'tooFar';

export type Recording = {
  /** The bundled asset of the clip, which is unmirrored. */
  video: number;
  /** `timeMs` is the position in the video. */
  frames: PoseFrame[];
};

export const RECORDINGS: Record<RecordingId, Recording> = {
  // 20 steady punches.
  steady: {
    video: require('./steady.mp4'),
    frames: steadyRows.map(decodeFrame),
  },
  // 24 fast punches.
  fast: {
    video: require('./fast.mp4'),
    frames: fastRows.map(decodeFrame),
  },
  // 16 punches with a rest.
  rest: {
    video: require('./rest.mp4'),
    frames: restRows.map(decodeFrame),
  },
  coveredLens: {
    video: require('./coveredLens.mp4'),
    frames: coveredLensRows.map(decodeFrame),
  },
  // 120 punches.
  long: {
    video: require('./long.mp4'),
    frames: longRows.map(decodeFrame),
  },
  tooFar: {
    video: require('./tooFar.mp4'),
    frames: tooFarRows.map(decodeFrame),
  },
};
