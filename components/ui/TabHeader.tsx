import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';

import { Text } from './Text';

type Props = { overline: string; title: string; accessory?: ReactNode };

export function TabHeader({ overline, title, accessory }: Props): ReactElement {
  return (
    <View style={styles.header}>
      <Text variant="overline" color="onBackgroundMuted">
        {overline}
      </Text>
      <View style={styles.titleRow}>
        <Text variant="title" role="heading" color="white">
          {title}
        </Text>
        {accessory}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.xs },
  titleRow: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
