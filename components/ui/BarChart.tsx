import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

import { Text } from './Text';

type Props = {
  values: readonly number[];
  /** What a screen reader announces in place of the bars. */
  label: string;
  /** The two ends of the horizontal axis. */
  startLabel: string;
  endLabel: string;
  /** Names a line at the height of the largest value. */
  maximumLabel?: string;
  highlightedIndex?: number;
  /** The height of the tallest bar, in points. */
  height: number;
};

export function BarChart({
  values,
  label,
  startLabel,
  endLabel,
  maximumLabel,
  highlightedIndex,
  height,
}: Props): ReactElement {
  const colors = useColors();
  const maximum = Math.max(1, ...values);

  function getBarColor(value: number, index: number): string {
    if (value === 0) return colors.track;
    return index === highlightedIndex ? colors.gold : colors.chartBar;
  }

  return (
    <View accessible role="img" aria-label={label} style={styles.chart}>
      {maximumLabel ? (
        <View style={[styles.maximumLine, { borderColor: colors.divider }]}>
          <AxisLabel text={maximumLabel} />
        </View>
      ) : null}
      <View style={[styles.bars, { height }]}>
        {values.map((value, index) => (
          <View
            key={index}
            style={[
              styles.bar,
              { height: (value / maximum) * height, backgroundColor: getBarColor(value, index) },
            ]}
          />
        ))}
      </View>
      <View style={styles.axis}>
        <AxisLabel text={startLabel} />
        <AxisLabel text={endLabel} />
      </View>
    </View>
  );
}

function AxisLabel({ text }: { text: string }): ReactElement {
  return (
    <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.4}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  chart: { alignSelf: 'stretch' },
  maximumLine: { paddingBottom: 2, borderBottomWidth: 1 },
  bars: { flexDirection: 'row', alignItems: 'flex-end', columnGap: '1.6%' },
  bar: { flex: 1, minHeight: 3, borderRadius: 4 },
  axis: { flexDirection: 'row', justifyContent: 'space-between', marginTop: SPACING.xs },
});
