import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, SPACING } from '@/constants/theme';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

export type RowContent = {
  icon: IconName;
  tint: ColorName;
  title: string;
  titleColor?: ColorName;
  description?: string;
  /** Shown at the end of the title's line, or below the title when both do not fit. */
  value?: string;
};

/** The icon, text and trailing accessory that every kind of row shares. */
export function RowLayout({
  icon,
  tint,
  title,
  titleColor,
  description,
  value,
  accessory,
}: RowContent & { accessory?: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      <IconTile icon={icon} tint={tint} />
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <Text variant="bodyStrong" color={titleColor} style={styles.shrinkable}>
            {title}
          </Text>
          {value ? (
            <Text color="textMuted" style={styles.shrinkable}>
              {value}
            </Text>
          ) : null}
        </View>
        {description ? (
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        ) : null}
      </View>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  shrinkable: { flexShrink: 1 },
});
