import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '@/hooks/useColors';

import { TRACKING_COLORS, type TrackingState } from './trackingState';

/** A status bar taller than this goes with a cut-out, and with a display that has round corners. */
const SQUARE_DISPLAY_INSET = 24;
const ROUND_DISPLAY_RADIUS = 48;

/** Shows the tracking state to someone who is too far away to read it. */
export function TrackingBorder({ state }: { state: TrackingState }): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const borderRadius = insets.top > SQUARE_DISPLAY_INSET ? ROUND_DISPLAY_RADIUS : 0;
  return (
    <View style={[styles.border, { borderRadius, borderColor: colors[TRACKING_COLORS[state]] }]} />
  );
}

const styles = StyleSheet.create({
  border: { ...StyleSheet.absoluteFill, borderWidth: 6, pointerEvents: 'none' },
});
