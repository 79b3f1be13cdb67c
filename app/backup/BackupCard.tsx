import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { type RowContent, RowLayout } from '@/components/ui/RowLayout';
import { SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

/** An outlined card on the sheet, headed by a row. */
export function BackupCard({
  children,
  ...heading
}: RowContent & { children: ReactNode }): ReactElement {
  const colors = useColors();
  return (
    <Card style={[styles.card, { borderColor: colors.divider }]}>
      <RowLayout {...heading} />
      <View style={styles.body}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, paddingTop: SPACING.xs, borderWidth: 1 },
  body: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs },
});
