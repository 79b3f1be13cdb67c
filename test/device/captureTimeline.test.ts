import * as fc from 'fast-check';

import { createCaptureTimeline } from '@/services/device/camera/captureTimeline';

function convertTimes(frames, timeline = createCaptureTimeline()) {
  return frames.map(([captureMs, arrivalMs]) => timeline.convertTime(captureMs, arrivalMs));
}

test('the first frame takes its arrival time', () => {
  expect(convertTimes([[9_000_000, 500]])).toEqual([500]);
});

test('frames that arrive late in a burst keep their capture spacing', () => {
  const frames = [
    [9000, 500],
    [9033, 700],
    [9066, 701],
  ];

  expect(convertTimes(frames)).toEqual([500, 533, 566]);
});

test('a late first frame does not delay the frames after it', () => {
  const frames = [
    [9000, 800],
    [9400, 900],
    [9433, 940],
  ];

  expect(convertTimes(frames)).toEqual([800, 900, 933]);
});

test.each([
  { direction: 'backward', captureMs: 0 },
  { direction: 'forward', captureMs: 12_000 },
])('a camera clock that jumps $direction is followed', ({ captureMs }) => {
  const frames = [
    [9000, 500],
    [captureMs, 60_000],
  ];

  expect(convertTimes(frames)).toEqual([500, 60_000]);
});

test('reset covers a camera clock that stood still while the camera was off', () => {
  const timeline = createCaptureTimeline();
  timeline.convertTime(9000, 500);

  timeline.reset();

  expect(timeline.convertTime(9033, 60_000)).toBe(60_000);
});

test('times never decrease and never pass the arrival time', () => {
  const steps = fc.array(fc.tuple(fc.integer({ min: -3000, max: 3000 }), fc.nat(3000)));

  fc.assert(
    fc.property(steps, (intervals) => {
      const timeline = createCaptureTimeline();
      let captureMs = 0;
      let arrivalMs = 0;
      let previousMs = -Infinity;
      for (const [captureIntervalMs, arrivalIntervalMs] of intervals) {
        captureMs += captureIntervalMs;
        arrivalMs += arrivalIntervalMs;
        const timeMs = timeline.convertTime(captureMs, arrivalMs);
        expect(timeMs).toBeGreaterThanOrEqual(previousMs);
        expect(timeMs).toBeLessThanOrEqual(arrivalMs);
        previousMs = timeMs;
      }
    }),
    { seed: 1 },
  );
});
