import { INPUT_CHANNEL_COUNT, INPUT_SIZE } from './constants';
import type { PixelBuffer, Roi, Size } from './types';

// A worklet captures the functions that it calls when it is defined, so callees come first.

/** Memory that every crop reuses. */
export type CropBuffers = {
  tensor: Float32Array<ArrayBuffer>;
  /** Hermes indexes an array faster than a typed array. */
  columnOffsets: number[];
  rowOffsets: number[];
};

/** The tensor's rows, or its columns, that lie inside the frame. */
type Axis = {
  /** The first `count` entries hold the buffer offset of each. */
  sourceOffsets: number[];
  count: number;
  tensorStart: number;
  tensorStep: number;
};

/** The upright pixel (x, y) has the buffer index `origin + x * xStep + y * yStep`. */
type PixelLayout = { origin: number; xStep: number; yStep: number };

const BYTES_PER_PIXEL = 4;

export function createCropBuffers(): CropBuffers {
  'worklet';
  return {
    tensor: new Float32Array(INPUT_SIZE * INPUT_SIZE * INPUT_CHANNEL_COUNT),
    columnOffsets: Array.from({ length: INPUT_SIZE }, () => 0),
    rowOffsets: Array.from({ length: INPUT_SIZE }, () => 0),
  };
}

export function getUprightSize({ width, height, rotationDegrees }: PixelBuffer): Size {
  'worklet';
  return rotationDegrees % 180 === 0 ? { width, height } : { width: height, height: width };
}

function getPixelLayout(buffer: PixelBuffer): PixelLayout {
  'worklet';
  const rowStep = buffer.bytesPerRow / BYTES_PER_PIXEL;
  const lastColumn = buffer.width - 1;
  const lastRow = (buffer.height - 1) * rowStep;
  const { origin, xStep, yStep } = {
    0: { origin: 0, xStep: 1, yStep: rowStep },
    90: { origin: lastRow, xStep: -rowStep, yStep: 1 },
    180: { origin: lastRow + lastColumn, xStep: -1, yStep: -rowStep },
    270: { origin: lastColumn, xStep: rowStep, yStep: -1 },
  }[buffer.rotationDegrees];
  if (!buffer.isMirrored) return { origin, xStep, yStep };
  return { origin: origin + (getUprightSize(buffer).width - 1) * xStep, xStep: -xStep, yStep };
}

/** Maps each tensor row or column to the nearest one of the frame, which is `frameLength` long. */
function mapAxis(
  range: { center: number; size: number; frameLength: number },
  steps: { sourceStep: number; tensorStep: number },
  sourceOffsets: number[],
): Axis {
  'worklet';
  const { center, size, frameLength } = range;
  const { sourceStep, tensorStep } = steps;
  let tensorStart = 0;
  let count = 0;
  for (let index = 0; index < INPUT_SIZE; index++) {
    const coordinate = Math.floor(center + ((index + 0.5) / INPUT_SIZE - 0.5) * size);
    if (coordinate < 0) tensorStart += tensorStep;
    else if (coordinate < frameLength) sourceOffsets[count++] = coordinate * sourceStep;
  }
  return { sourceOffsets, count, tensorStart, tensorStep };
}

function copyPixels(
  buffer: PixelBuffer,
  origin: number,
  outer: Axis,
  inner: Axis,
  tensor: Float32Array,
): void {
  'worklet';
  const pixelCount = Math.floor(buffer.pixels.byteLength / BYTES_PER_PIXEL);
  const pixels = new Int32Array(buffer.pixels, 0, pixelCount);
  // Phones are little-endian, so a pixel's first byte is its lowest.
  const redMask = buffer.channelOrder === 'RGBA' ? 0x0000ff : 0xff0000;
  const greenMask = 0x00ff00;
  const blueMask = buffer.channelOrder === 'RGBA' ? 0xff0000 : 0x0000ff;
  // On Hermes, a mask and a multiplication are a fifth faster than a shift, mask and division.
  const redScale = 1 / redMask;
  const greenScale = 1 / greenMask;
  const blueScale = 1 / blueMask;
  const { sourceOffsets, count, tensorStep } = inner;

  for (let outerIndex = 0; outerIndex < outer.count; outerIndex++) {
    const lineOffset = origin + outer.sourceOffsets[outerIndex]!;
    let tensorIndex = outer.tensorStart + outerIndex * outer.tensorStep + inner.tensorStart;
    for (let index = 0; index < count; index++) {
      const pixel = pixels[lineOffset + sourceOffsets[index]!]!;
      tensor[tensorIndex] = (pixel & redMask) * redScale;
      tensor[tensorIndex + 1] = (pixel & greenMask) * greenScale;
      tensor[tensorIndex + 2] = (pixel & blueMask) * blueScale;
      tensorIndex += tensorStep;
    }
  }
}

/** Fills the tensor with the ROI as upright, unmirrored RGB in 0..1, black outside the frame. */
export function cropFrame(buffer: PixelBuffer, roi: Roi, cropBuffers: CropBuffers): void {
  'worklet';
  const { tensor, columnOffsets, rowOffsets } = cropBuffers;
  const { width, height } = getUprightSize(buffer);
  const { origin, xStep, yStep } = getPixelLayout(buffer);
  const columns = mapAxis(
    { center: roi.centerX, size: roi.size, frameLength: width },
    { sourceStep: xStep, tensorStep: INPUT_CHANNEL_COUNT },
    columnOffsets,
  );
  const rows = mapAxis(
    { center: roi.centerY, size: roi.size, frameLength: height },
    { sourceStep: yStep, tensorStep: INPUT_CHANNEL_COUNT * INPUT_SIZE },
    rowOffsets,
  );

  tensor.fill(0);
  // The inner loop follows the buffer's own rows, which avoids a cache miss at each pixel.
  if (Math.abs(xStep) === 1) copyPixels(buffer, origin, rows, columns, tensor);
  else copyPixels(buffer, origin, columns, rows, tensor);
}
