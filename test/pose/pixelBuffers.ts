import type { PixelBuffer } from '@/lib/pose/types';

/** Rows of [red, green, blue] pixels. */
export type Picture = number[][][];

export type BufferLayout = Pick<PixelBuffer, 'channelOrder' | 'rotationDegrees' | 'isMirrored'> & {
  paddingByteCount: number;
};

export const PLAIN_LAYOUT: BufferLayout = {
  channelOrder: 'RGBA',
  rotationDegrees: 0,
  isMirrored: false,
  paddingByteCount: 0,
};

function rotateCounterclockwise(picture: Picture): Picture {
  return picture[0].map((_, column) => picture.map((row) => row[column])).reverse();
}

/** Stores an upright picture as a camera with `layout` would deliver it. */
export function createPixelBuffer(upright: Picture, layout: BufferLayout): PixelBuffer {
  const { paddingByteCount, ...description } = layout;
  let picture = layout.isMirrored ? upright.map((row) => [...row].reverse()) : upright;
  for (let degrees = 0; degrees < layout.rotationDegrees; degrees += 90) {
    picture = rotateCounterclockwise(picture);
  }

  const width = picture[0].length;
  const bytesPerRow = width * 4 + paddingByteCount;
  const bytes = new Uint8Array(bytesPerRow * picture.length).fill(255);
  picture.forEach((row, y) =>
    row.forEach((rgb, x) => {
      const channels = layout.channelOrder === 'RGBA' ? rgb : [...rgb].reverse();
      bytes.set(channels, y * bytesPerRow + x * 4);
    }),
  );
  return { pixels: bytes.buffer, width, height: picture.length, bytesPerRow, ...description };
}
