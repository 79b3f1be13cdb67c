import { createFrameFilter, EVERY_FRAME, type FrameSampling } from '@/scripts/pose/frameSampling';

const TIMES_AT_30_FPS = Array.from({ length: 3000 }, (_, index) => Math.round((index * 1000) / 30));

function sampleTimes(sampling: Partial<FrameSampling>) {
  return TIMES_AT_30_FPS.filter(createFrameFilter({ ...EVERY_FRAME, ...sampling }));
}

test('15 fps keeps every second frame of 30', () => {
  const expectedTimes = TIMES_AT_30_FPS.filter((_, index) => index % 2 === 0);
  expect(sampleTimes({ maxFramesPerSecond: 15 })).toEqual(expectedTimes);
});

test('a drop rate of 0.2 keeps about four frames in five', () => {
  expect(sampleTimes({ dropRate: 0.2 }).length / 3000).toBeCloseTo(0.8, 1);
});

test('the seed alone decides which frames are dropped', () => {
  const times = sampleTimes({ dropRate: 0.2, seed: 1 });
  expect(sampleTimes({ dropRate: 0.2, seed: 1 })).toEqual(times);
  expect(sampleTimes({ dropRate: 0.2, seed: 2 })).not.toEqual(times);
});
