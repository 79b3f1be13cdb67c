import { Asset } from 'expo-asset';

import type { FakeClipFile } from '../fakes/clipStorage';

type SampleClip = { file: FakeClipFile; durationMs: number; firstPunchOffsetMs: number };

/** What a phone writes for 720p video, so that the space used looks as it would there. */
const BYTES_PER_MS = 750;

function createSampleClip(
  videoModule: number,
  thumbnailModule: number,
  timing: Omit<SampleClip, 'file'>,
): SampleClip {
  const file = {
    byteCount: timing.durationMs * BYTES_PER_MS,
    videoUri: Asset.fromModule(videoModule).uri,
    thumbnailUri: Asset.fromModule(thumbnailModule).uri,
  };
  return { file, ...timing };
}

/** What the fake recorder writes: the `steady` recording, from arming to the fourth punch. */
export const RECORDED_CLIP = createSampleClip(require('./woman.mp4'), require('./woman.jpg'), {
  durationMs: 3200,
  firstPunchOffsetMs: 1425,
});

const SAMPLE_CLIPS = [
  RECORDED_CLIP,
  createSampleClip(require('./man.mp4'), require('./man.jpg'), {
    durationMs: 4900,
    firstPunchOffsetMs: 1750,
  }),
  createSampleClip(require('./polo.mp4'), require('./polo.jpg'), {
    durationMs: 2300,
    firstPunchOffsetMs: 996,
  }),
  createSampleClip(require('./child.mp4'), require('./child.jpg'), {
    durationMs: 3300,
    firstPunchOffsetMs: 1506,
  }),
];

export function getSampleClip(index: number): SampleClip {
  return SAMPLE_CLIPS[index % SAMPLE_CLIPS.length]!;
}
