import type { CameraOrientation, Frame, PixelFormat } from 'react-native-vision-camera';

import type { PixelBuffer } from '@/lib/pose/types';

/**
 * `Frame.orientation` names how the buffer is turned, so the correction is the opposite turn.
 * Android reports CameraX's clockwise `rotationDegrees` of 90 as 'left'.
 */
const ROTATION_DEGREES: Record<CameraOrientation, PixelBuffer['rotationDegrees']> = {
  up: 0,
  left: 90,
  down: 180,
  right: 270,
};

/** A request for 'rgb' yields BGRA on iOS and RGBA on Android. */
const CHANNEL_ORDERS: Partial<Record<PixelFormat, PixelBuffer['channelOrder']>> = {
  'rgb-bgra-8-bit': 'BGRA',
  'rgb-rgba-8-bit': 'RGBA',
};

/** `Frame.timestamp` is in seconds on iOS and in nanoseconds on Android. */
export function getMsPerTimestampUnit(platform: string): number {
  return platform === 'ios' ? 1e3 : 1e-6;
}

/** The result points into `frame`'s memory and is valid until `frame.dispose()`. */
export function getPixelBuffer(frame: Frame): PixelBuffer {
  'worklet';
  const channelOrder = CHANNEL_ORDERS[frame.pixelFormat];
  if (!channelOrder) throw new Error(`Unsupported frame pixelFormat "${frame.pixelFormat}".`);
  // On Android, `frame.getPixelBuffer` locks a HardwareBuffer until garbage collection, while
  // CameraX writes later frames to it. A plane adds no lock. An RGB frame has no plane on iOS.
  const pixelSource = frame.getPlanes()[0] ?? frame;
  return {
    pixels: pixelSource.getPixelBuffer(),
    width: frame.width,
    height: frame.height,
    bytesPerRow: frame.bytesPerRow,
    channelOrder,
    rotationDegrees: ROTATION_DEGREES[frame.orientation],
    // With mirrorMode 'off', the flag is true exactly when the pixels are mirrored.
    isMirrored: frame.isMirrored,
  };
}
