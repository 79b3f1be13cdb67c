import { INPUT_CHANNEL_COUNT, INPUT_SIZE } from './constants';
import type { PixelBuffer, Roi, Size } from './types';

// A worklet captures the functions that it calls when it is defined, so callees come first.

/** Memory that every crop reuses. */
export type CropBuffers = {
  tensor: Float32Array<ArrayBuffer>;
  /** Source offset of each tensor column. Hermes indexes an array faster than a typed array. */
  columnOffsets: number[];
};

/** The upright pixel (x, y) has the buffer index `origin + x * xStep + y * yStep`. */
type PixelLayout = { origin: number; xStep: number; yStep: number };

const BYTES_PER_PIXEL = 4;

export function createCropBuffers(): CropBuffers {
  'worklet';
  return {
    tensor: new Float32Array(INPUT_SIZE * INPUT_SIZE * INPUT_CHANNEL_COUNT),
    columnOffsets: Array.from({ length: INPUT_SIZE }, () => 0),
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

/** The frame coordinate that is nearest to tensor row or column `index`. */
function getSourceCoordinate(index: number, roiCenter: number, roiSize: number): number {
  'worklet';
  return Math.floor(roiCenter + ((index + 0.5) / INPUT_SIZE - 0.5) * roiSize);
}

/** Fills the tensor with the ROI as upright, unmirrored RGB in 0..1, black outside the frame. */
export function cropFrame(buffer: PixelBuffer, roi: Roi, cropBuffers: CropBuffers): void {
  'worklet';
  const { tensor, columnOffsets } = cropBuffers;
  const { width, height } = getUprightSize(buffer);
  const { origin, xStep, yStep } = getPixelLayout(buffer);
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

  let firstColumn = 0;
  let columnCount = 0;
  for (let column = 0; column < INPUT_SIZE; column++) {
    const x = getSourceCoordinate(column, roi.centerX, roi.size);
    if (x < 0) firstColumn++;
    else if (x < width) columnOffsets[columnCount++] = x * xStep;
  }

  tensor.fill(0);
  for (let row = 0; row < INPUT_SIZE; row++) {
    const y = getSourceCoordinate(row, roi.centerY, roi.size);
    if (y < 0 || y >= height) continue;
    const rowOffset = origin + y * yStep;
    let tensorIndex = (row * INPUT_SIZE + firstColumn) * INPUT_CHANNEL_COUNT;
    for (let column = 0; column < columnCount; column++) {
      const pixel = pixels[rowOffset + columnOffsets[column]!]!;
      tensor[tensorIndex++] = (pixel & redMask) * redScale;
      tensor[tensorIndex++] = (pixel & greenMask) * greenScale;
      tensor[tensorIndex++] = (pixel & blueMask) * blueScale;
    }
  }
}
