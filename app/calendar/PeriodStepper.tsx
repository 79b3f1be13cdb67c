import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { SPACING } from '@/constants/theme';
import { useLocalization } from '@/hooks/useLocalization';

type Props = {
  unit: 'month' | 'year';
  hasPrevious: boolean;
  hasNext: boolean;
  onStep: (offset: -1 | 1) => void;
  /** The current period, shown between the two buttons. */
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
};

export function PeriodStepper({
  unit,
  hasPrevious,
  hasNext,
  onStep,
  children,
  style,
}: Props): ReactElement {
  const { t } = useLocalization();
  return (
    <View style={[styles.stepper, style]}>
      <IconButton
        icon="chevron-left"
        label={t(`calendar.previous.${unit}`)}
        isDisabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      {children}
      <IconButton
        icon="chevron-right"
        label={t(`calendar.next.${unit}`)}
        isDisabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
