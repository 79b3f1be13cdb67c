import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';

export const ROW_EMBLEM_SIZE = 56;

export const rowStyles = StyleSheet.create({
  row: {
    minHeight: 78,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  details: { flex: 1 },
});
