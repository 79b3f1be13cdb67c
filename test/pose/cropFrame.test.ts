import * as fc from 'fast-check';

import { INPUT_SIZE } from '@/lib/pose/constants';
import { createCropBuffers, cropFrame, getUprightSize } from '@/lib/pose/cropFrame';
import { cropFramePerPixel } from '@/scripts/benchmark/cropFramePerPixel';

import { createPixelBuffer, PLAIN_LAYOUT, type BufferLayout } from './pixelBuffers';

const WIDTH = 6;
const HEIGHT = 8;
const PICTURE = Array.from({ length: HEIGHT }, (_, y) =>
  Array.from({ length: WIDTH }, (_, x) => [10 + x, 100 + y, 255]),
);
const WHOLE_FRAME = { centerX: WIDTH / 2, centerY: HEIGHT / 2, size: HEIGHT };
const BLACK = [0, 0, 0];

const LAYOUTS: BufferLayout[] = ([0, 90, 180, 270] as const).flatMap((rotationDegrees) =>
  (['RGBA', 'BGRA'] as const).flatMap((channelOrder) =>
    [false, true].flatMap((isMirrored) =>
      [0, 12].map((paddingByteCount) => ({
        rotationDegrees,
        channelOrder,
        isMirrored,
        paddingByteCount,
      })),
    ),
  ),
);

/** Reads the tensor back as 8 by 8 pixels in 0..255. */
function samplePicture(tensor: Float32Array) {
  const step = INPUT_SIZE / 8;
  return Array.from({ length: 8 }, (_, row) =>
    Array.from({ length: 8 }, (_, column) => {
      const index = (row * step * INPUT_SIZE + column * step) * 3;
      return [...tensor.subarray(index, index + 3)].map((value) => Math.round(value * 255));
    }),
  );
}

test.each(LAYOUTS)(
  'letterboxes upright RGB from $channelOrder, rotation $rotationDegrees, mirrored $isMirrored, padding $paddingByteCount',
  (layout) => {
    const cropBuffers = createCropBuffers();
    cropFrame(createPixelBuffer(PICTURE, layout), WHOLE_FRAME, cropBuffers);
    expect(samplePicture(cropBuffers.tensor)).toEqual(PICTURE.map((row) => [BLACK, ...row, BLACK]));
  },
);

test.each([0, 90, 180, 270] as const)(
  'reports the upright size at rotation %i',
  (rotationDegrees) => {
    const buffer = createPixelBuffer(PICTURE, { ...PLAIN_LAYOUT, rotationDegrees });
    expect(getUprightSize(buffer)).toEqual({ width: WIDTH, height: HEIGHT });
  },
);

test('reads a buffer whose last row has no padding', () => {
  const buffer = createPixelBuffer(PICTURE, { ...PLAIN_LAYOUT, paddingByteCount: 12 });
  const cropBuffers = createCropBuffers();
  cropFrame({ ...buffer, pixels: buffer.pixels.slice(0, -12) }, WHOLE_FRAME, cropBuffers);
  expect(samplePicture(cropBuffers.tensor)[7][6]).toEqual(PICTURE[7][5]);
});

test('leaves nothing of the previous crop outside the frame', () => {
  const buffer = createPixelBuffer(PICTURE, PLAIN_LAYOUT);
  const cropBuffers = createCropBuffers();
  cropFrame(buffer, WHOLE_FRAME, cropBuffers);
  cropFrame(buffer, { ...WHOLE_FRAME, centerX: 100 }, cropBuffers);
  expect(cropBuffers.tensor.some((value) => value !== 0)).toBe(false);
});

test('equals a per-pixel crop for any ROI and layout', () => {
  const coordinate = fc.integer({ min: -50, max: 130 }).map((tenths) => tenths / 10);
  const roiArbitrary = fc.record({
    centerX: coordinate,
    centerY: coordinate,
    size: fc.integer({ min: 1, max: 20 }),
  });
  const property = fc.property(fc.constantFrom(...LAYOUTS), roiArbitrary, (layout, roi) => {
    const buffer = createPixelBuffer(PICTURE, layout);
    const cropBuffers = createCropBuffers();
    const expected = new Float32Array(cropBuffers.tensor.length);
    cropFrame(buffer, roi, cropBuffers);
    cropFramePerPixel(buffer, roi, expected);
    expect(Buffer.from(cropBuffers.tensor.buffer).equals(Buffer.from(expected.buffer))).toBe(true);
  });
  fc.assert(property, { seed: 1, numRuns: 12 });
});
