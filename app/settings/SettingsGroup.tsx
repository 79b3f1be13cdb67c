import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ICON_TILE_SIZE } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

type Props = { title?: string; footer?: string; children: ReactNode };

/** A card of rows, with a divider between each two. */
export function SettingsGroup({ title, footer, children }: Props): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.group}>
      {title ? (
        <Text variant="overline" role="heading" color="onBackgroundMuted" style={styles.label}>
          {title}
        </Text>
      ) : null}
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <View style={[styles.divider, { backgroundColor: colors.divider }]} />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footer ? (
        <Text variant="caption" color="onBackgroundMuted" style={styles.label}>
          {footer}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm, marginBottom: SPACING.sm },
  label: { paddingHorizontal: SPACING.xs },
  card: { padding: 0 },
  divider: {
    height: StyleSheet.hairlineWidth,
    marginLeft: SPACING.lg + ICON_TILE_SIZE + SPACING.md,
  },
});
