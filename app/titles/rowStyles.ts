import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';

export const ROW_EMBLEM_SIZE = 56;

export const rowStyles = StyleSheet.create({
  row: {
    minHeight: 82,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  details: { flex: 1 },
});
