import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';

export function CardHeading({ title, detail }: { title: string; detail: string }): ReactElement {
  return (
    <View style={styles.heading}>
      <Text variant="bodyStrong" role="heading" style={styles.text}>
        {title}
      </Text>
      <Text variant="caption" color="textMuted" isNumeric style={styles.text}>
        {detail}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  text: { flexShrink: 1 },
});
