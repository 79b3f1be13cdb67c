import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useLocalization } from '@/hooks/useLocalization';

import { GoalMark } from './GoalMark';

const SHADES = ['shade1', 'shade2', 'shade3', 'shade4'] as const;

/** Hidden from screen readers, since each day reads its own total. */
export function ShadeLegend(): ReactElement {
  const colors = useColors();
  const { t } = useLocalization();
  return (
    <View aria-hidden style={styles.legend}>
      <View style={styles.group}>
        <LegendLabel text={t('calendar.less')} />
        {SHADES.map((shade) => (
          <View key={shade} style={[styles.swatch, { backgroundColor: colors[shade] }]} />
        ))}
        <LegendLabel text={t('calendar.more')} />
      </View>
      <View style={styles.group}>
        <GoalMark />
        <LegendLabel text={t('calendar.goalMet')} />
      </View>
    </View>
  );
}

function LegendLabel({ text }: { text: string }): ReactElement {
  return (
    <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.4}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
  },
  group: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  swatch: { width: 13, height: 13, borderRadius: 4 },
});
