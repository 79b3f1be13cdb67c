import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { IconBadge } from '@/components/ui/IconBadge';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useLocalization } from '@/hooks/useLocalization';

type Props = { label: string; isMet: boolean; unmetIcon: IconName };

export function ChecklistTile({ label, isMet, unmetIcon }: Props): ReactElement {
  const colors = useColors();
  const { t } = useLocalization();
  return (
    <View
      accessible
      aria-label={t(`session.setup.checklist.${isMet ? 'met' : 'unmet'}`, { item: label })}
      style={[
        styles.tile,
        {
          backgroundColor: colors.videoPanel,
          borderColor: isMet ? colors.signalGreen : colors.onBackgroundDivider,
        },
      ]}
    >
      <IconBadge
        size={56}
        icon={isMet ? 'check' : unmetIcon}
        fill={isMet ? 'signalGreen' : 'onBackgroundFill'}
        color={isMet ? 'black' : 'signalAmber'}
      />
      <Text variant="bodyStrong" color="white" align="center" maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1.5,
  },
});
