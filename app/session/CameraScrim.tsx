import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useColors } from '@/hooks/useColors';

/** Darkens the top and bottom of the preview, so that white text is legible in a white room. */
export function CameraScrim(): ReactElement {
  const { heavyScrim, scrim, transparentBlack } = useColors();
  return (
    <LinearGradient
      colors={[heavyScrim, scrim, transparentBlack, transparentBlack, scrim, heavyScrim]}
      locations={[0, 0.3, 0.44, 0.63, 0.76, 1]}
      style={StyleSheet.absoluteFill}
    />
  );
}
