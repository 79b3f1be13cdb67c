import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, RADIUS } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

type Props = {
  /** 0 to 1; larger values fill the bar. */
  progress: number;
  label: string;
  color?: ColorName;
  trackColor?: ColorName;
  height?: number;
};

export function ProgressBar({
  progress,
  label,
  color = 'gold',
  trackColor = 'track',
  height = 6,
}: Props): ReactElement {
  const colors = useColors();
  const percent = Math.min(progress, 1) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
      style={[styles.track, { height, backgroundColor: colors[trackColor] }]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: 'stretch', borderRadius: RADIUS.pill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: RADIUS.pill },
});
