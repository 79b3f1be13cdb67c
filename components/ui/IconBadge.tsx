import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, RADIUS } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

import { Icon, type IconName } from './Icon';

type Props = { icon: IconName; size?: number; color?: ColorName; fill?: ColorName };

/** A centred, round icon at the top of a dialog or message. */
export function IconBadge({
  icon,
  size = 56,
  color = 'accentText',
  fill = 'accentTint',
}: Props): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.badge, { width: size, height: size, backgroundColor: colors[fill] }]}>
      <Icon name={icon} color={color} size={Math.round(size * 0.44)} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
