import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, View, type ViewStyle } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

type Props = {
  /** Null hides the spinner from screen readers, inside a control that reports itself as busy. */
  label: string | null;
  color: ColorName;
  size?: 'small' | 'large';
  style?: StyleProp<ViewStyle>;
};

/** The views carry the `aria-*` props, which the native `ActivityIndicator` ignores. */
export function Spinner({ label, color, size = 'small', style }: Props): ReactElement {
  const colors = useColors();
  const accessibilityProps =
    label !== null && ({ accessible: true, role: 'progressbar', 'aria-label': label } as const);
  return (
    <View {...accessibilityProps} style={style}>
      <View aria-hidden>
        <ActivityIndicator color={colors[color]} size={size} />
      </View>
    </View>
  );
}
