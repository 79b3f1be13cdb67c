import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/hooks/useColors';
import type { CameraPreviewProps } from '@/services/camera';
import { useServices } from '@/services/ServicesContext';

import { CameraScrim } from './CameraScrim';
import type { CounterRunner } from './counterRunner';
import { SkeletonOverlay } from './SkeletonOverlay';

type Props = CameraPreviewProps & { counter: CounterRunner; children: ReactNode };

/** The preview with the user's posture on it. The screen stays on while the camera does. */
export function CameraView({ counter, children, ...previewProps }: Props): ReactElement {
  const { camera, wakeLock } = useServices();
  const colors = useColors();
  const { facing, isActive } = previewProps;

  useEffect(() => (isActive ? wakeLock.acquire() : undefined), [isActive, wakeLock]);

  return (
    <View style={[styles.screen, { backgroundColor: colors.black }]}>
      <View style={StyleSheet.absoluteFill}>
        <camera.Preview {...previewProps} />
      </View>
      <CameraScrim />
      {isActive && (
        <SkeletonOverlay key={facing} counter={counter} isMirrored={facing === 'front'} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
});
