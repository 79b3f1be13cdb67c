import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/hooks/useColors';

import { Text } from './Text';

/** A value of more characters than this does not fit a third of a small phone at full size. */
const MAX_FULL_SIZE_LENGTH = 5;

type Props = {
  statistics: { label: string; value: string }[];
  /** True on the screen background, false on a card or sheet. */
  isOnBackground?: boolean;
};

export function StatisticsRow({ statistics, isOnBackground = false }: Props): ReactElement {
  const colors = useColors();
  const borderColor = isOnBackground ? colors.onBackgroundDivider : colors.divider;
  const isCompact = statistics.some(({ value }) => value.length > MAX_FULL_SIZE_LENGTH);
  return (
    <View style={styles.row}>
      {statistics.map(({ label, value }, index) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          style={[styles.cell, index > 0 && [styles.dividedCell, { borderColor }]]}
        >
          <Text
            variant="statistic"
            color={isOnBackground ? 'white' : 'text'}
            numberOfLines={1}
            adjustsFontSizeToFit
            style={isCompact && styles.compactValue}
          >
            {value}
          </Text>
          <Text
            variant="caption"
            color={isOnBackground ? 'onBackgroundMuted' : 'textMuted'}
            align="center"
            maxFontSizeMultiplier={1.4}
          >
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  cell: { flex: 1, alignItems: 'center', paddingHorizontal: 1 },
  dividedCell: { borderLeftWidth: 1 },
  compactValue: { fontSize: 17, letterSpacing: -0.5 },
});
