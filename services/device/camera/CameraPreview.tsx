import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { NativePreviewView, usePreviewOutput } from 'react-native-vision-camera';

import type { Size } from '@/lib/pose/types';
import type { CameraPreviewProps } from '@/services/camera';

import { CAPTURE_RESOLUTION } from './cameraOutputs';
import type { OpenCamera } from './cameraSession';

type Props = CameraPreviewProps & { openCamera: OpenCamera };

/**
 * The size at which a frame covers `container`. Android's preview stream is 4:3, wider than the
 * 16:9 frames; a view of this shape crops it to their field of view, so that an overlay lines up.
 */
function getCoverSize(container: Size): Size {
  const { width, height } = CAPTURE_RESOLUTION;
  const scale = Math.max(container.width / width, container.height / height);
  return { width: width * scale, height: height * scale };
}

export function CameraPreview({ openCamera, facing, isActive, ...handlers }: Props): ReactElement {
  const previewOutput = usePreviewOutput();
  const [containerSize, setContainerSize] = useState<Size>({ width: 0, height: 0 });
  const reportError = useEffectEvent(handlers.onError);
  const reportInterruption = useEffectEvent(handlers.onInterrupted);

  useEffect(() => {
    if (!isActive) return undefined;
    return openCamera({
      facing,
      previewOutput,
      onError: (error) => reportError(error),
      onInterrupted: () => reportInterruption(),
    });
  }, [openCamera, facing, isActive, previewOutput]);

  return (
    <View
      testID="camera-preview"
      style={styles.container}
      onLayout={(event) => setContainerSize(event.nativeEvent.layout)}
    >
      <NativePreviewView
        style={getCoverSize(containerSize)}
        previewOutput={previewOutput}
        resizeMode="cover"
        // Android's default SurfaceView ignores clipping and screen transitions.
        implementationMode="compatible"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
