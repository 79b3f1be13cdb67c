import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, MIN_TOUCH_SIZE, RADIUS } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  onCard: { fill: 'subtleFill', content: 'accentText' },
  translucent: { fill: 'onBackgroundFill', content: 'white' },
  overVideo: { fill: 'videoControl', content: 'white' },
  cream: { fill: 'cream', content: 'indigoDark' },
} satisfies Record<string, { fill: ColorName; content: ColorName }>;

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: number;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'onCard',
  size = MIN_TOUCH_SIZE,
  isDisabled = false,
}: Props): ReactElement {
  const colors = useColors();
  const { fill, content } = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, { width: size, height: size, backgroundColor: colors[fill] }]}
    >
      <Icon name={icon} color={content} size={Math.round(size * 0.45)} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
