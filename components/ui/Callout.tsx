import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

import { Icon } from './Icon';
import { Text } from './Text';

const TONE_ICONS = { success: 'check-circle', error: 'alert-circle' } as const;

type Props = { tone: keyof typeof TONE_ICONS; message: string };

/** The result of an action, shown beside its control and announced when it appears. */
export function Callout({ tone, message }: Props): ReactElement {
  const colors = useColors();
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <View style={[styles.callout, { backgroundColor: colors.subtleFill }]}>
      <Icon name={TONE_ICONS[tone]} color={tone} size={18} />
      <Text variant="caption" weight="600" color={tone} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  callout: {
    flexDirection: 'row',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
  },
  message: { flex: 1 },
});
