import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useLocalization } from '@/hooks/useLocalization';

type Props = { pageIndex: number; pageCount: number };

export function PageIndicator({ pageIndex, pageCount }: Props): ReactElement {
  const colors = useColors();
  const { t } = useLocalization();
  return (
    <View
      accessible
      role="img"
      aria-label={t('onboarding.stepLabel', { stepNumber: pageIndex + 1, stepCount: pageCount })}
      aria-live="polite"
      style={styles.row}
    >
      {Array.from({ length: pageCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            { backgroundColor: colors.videoTrack },
            index === pageIndex && [styles.currentDot, { backgroundColor: colors.cream }],
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.sm },
  dot: { width: 8, height: 8, borderRadius: RADIUS.pill },
  currentDot: { width: 24 },
});
