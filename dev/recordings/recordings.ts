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
  title: string;
  /** The bundled asset of the clip, which is unmirrored. */
  video: number;
  /** `timeMs` is the position in the video. */
  frames: PoseFrame[];
};

export const RECORDINGS: Record<RecordingId, Recording> = {
  steady: {
    title: '20 steady punches',
    video: require('./steady.mp4'),
    frames: steadyRows.map(decodeFrame),
  },
  fast: {
    title: '24 fast punches',
    video: require('./fast.mp4'),
    frames: fastRows.map(decodeFrame),
  },
  rest: {
    title: '16 punches with a rest',
    video: require('./rest.mp4'),
    frames: restRows.map(decodeFrame),
  },
  coveredLens: {
    title: 'Covered lens',
    video: require('./coveredLens.mp4'),
    frames: coveredLensRows.map(decodeFrame),
  },
  long: {
    title: '120 punches',
    video: require('./long.mp4'),
    frames: longRows.map(decodeFrame),
  },
  tooFar: {
    title: 'Too far away',
    video: require('./tooFar.mp4'),
    frames: tooFarRows.map(decodeFrame),
  },
};
