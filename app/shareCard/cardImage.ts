import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** In pixels. */
const IMAGE_SIZE = { width: 1080, height: 1920 };

export const CARD_ASPECT_RATIO = IMAGE_SIZE.width / IMAGE_SIZE.height;

/** The size in points at which a view covers exactly the image's pixels, so that none is resampled. */
export function getCaptureSize(): typeof IMAGE_SIZE {
  const pixelRatio = PixelRatio.get();
  return { width: IMAGE_SIZE.width / pixelRatio, height: IMAGE_SIZE.height / pixelRatio };
}

/** Resolves to the URI of a temporary PNG file. `view` must have the size of `getCaptureSize`. */
export function captureImage(view: View | null): Promise<string> {
  // view-shot reads the size as points on iOS and as pixels on Android.
  const size = Platform.OS === 'ios' ? getCaptureSize() : IMAGE_SIZE;
  return captureRef(view, { ...size, format: 'png' });
}
