import { createPoseTracker, prepareModelInput } from '@/lib/pose/processFrame';
import { getMsPerTimestampUnit, getPixelBuffer } from '@/services/device/camera/frameFormat';

import { createFrame } from './cameraFixtures';

const RED_RGBA = [255, 0, 0, 255];
const RED_BGRA = [0, 0, 255, 255];

/** A 2×2 frame that is black except for one pixel. */
function createMarkedFrame({ column, row, color = RED_RGBA, bytesPerRow = 8, ...properties }) {
  const pixels = new Uint8Array(2 * bytesPerRow);
  pixels.set(color, row * bytesPerRow + column * 4);
  return createFrame({ getPixelBuffer: () => pixels.buffer, bytesPerRow, ...properties });
}

function getTopLeftInputPixel(frame) {
  const input = prepareModelInput(createPoseTracker(), getPixelBuffer(frame));
  return [...new Float32Array(input, 0, 3)];
}

// VisionCamera defines 'left' as "whatever was top is now left", which moves the scene's top left
// corner to the bottom left of the buffer.
test.each([
  { orientation: 'up', column: 0, row: 0 },
  { orientation: 'left', column: 0, row: 1 },
  { orientation: 'down', column: 1, row: 1 },
  { orientation: 'right', column: 1, row: 0 },
])('a frame with orientation $orientation reaches the model upright', (layout) => {
  expect(getTopLeftInputPixel(createMarkedFrame(layout))).toEqual([1, 0, 0]);
});

test('a mirrored frame reaches the model unmirrored', () => {
  const frame = createMarkedFrame({ isMirrored: true, column: 1, row: 0 });

  expect(getTopLeftInputPixel(frame)).toEqual([1, 0, 0]);
});

test.each([
  { pixelFormat: 'rgb-rgba-8-bit', color: RED_RGBA },
  { pixelFormat: 'rgb-bgra-8-bit', color: RED_BGRA },
])('red in $pixelFormat reaches the model as red', (format) => {
  const frame = createMarkedFrame({ ...format, column: 0, row: 0 });

  expect(getTopLeftInputPixel(frame)).toEqual([1, 0, 0]);
});

test('padding at the end of each row is skipped', () => {
  const frame = createMarkedFrame({ bytesPerRow: 64, orientation: 'down', column: 1, row: 1 });

  expect(getTopLeftInputPixel(frame)).toEqual([1, 0, 0]);
});

test('a frame with a plane, as on Android, is read through that plane', () => {
  const planePixels = new ArrayBuffer(16);
  const frame = createFrame({ getPlanes: () => [{ getPixelBuffer: () => planePixels }] });

  expect(getPixelBuffer(frame).pixels).toBe(planePixels);
});

test('an unsupported pixel format is refused by name', () => {
  const frame = createFrame({ pixelFormat: 'yuv-420-8-bit-full' });

  expect(() => getPixelBuffer(frame)).toThrow('yuv-420-8-bit-full');
});

test.each([
  { platform: 'ios', timestamp: 12.5 },
  { platform: 'android', timestamp: 12_500_000_000 },
])('a timestamp on $platform converts to milliseconds', ({ platform, timestamp }) => {
  expect(timestamp * getMsPerTimestampUnit(platform)).toBeCloseTo(12_500);
});
