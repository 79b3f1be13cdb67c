import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

import { Icon, type IconName } from './Icon';

export const ICON_TILE_SIZE = 36;

/** An icon on a pale square of its own colour, at the start of a row. */
export function IconTile({ icon, tint }: { icon: IconName; tint: ColorName }): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.tile}>
      <View style={[StyleSheet.absoluteFill, styles.fill, { backgroundColor: colors[tint] }]} />
      <Icon name={icon} color={tint} size={18} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: ICON_TILE_SIZE,
    height: ICON_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  fill: { borderRadius: 10, opacity: 0.13 },
});
