import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type ColorName, MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  // On cards and sheets.
  primary: { fill: 'accentFill', content: 'onAccentFill' },
  secondary: { fill: 'subtleFill', content: 'accentText' },
  destructive: { fill: 'error', content: 'onError' },
  link: { fill: null, content: 'accentText' },
  destructiveLink: { fill: null, content: 'error' },
  // On the screen background and over video.
  cream: { fill: 'cream', content: 'indigoDark' },
  translucent: { fill: 'onBackgroundFill', content: 'white' },
  overVideo: { fill: 'videoControl', content: 'white' },
} satisfies Record<string, { fill: ColorName | null; content: ColorName }>;

type Props = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  style,
}: Props): ReactElement {
  const colors = useColors();
  const { fill, content } = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[styles.button, fill && [styles.filled, { backgroundColor: colors[fill] }], style]}
    >
      {isBusy && <Spinner color={content} label={null} />}
      {icon && !isBusy && <Icon name={icon} color={content} />}
      <Text
        variant={fill ? 'headline' : 'bodyStrong'}
        color={content}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
  filled: { minHeight: 56 },
  label: { flexShrink: 1 },
});
