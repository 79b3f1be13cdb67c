import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useLocalization } from '@/hooks/useLocalization';

type Props = { topic: 'placement' | 'zeroPose' | 'privacy' | 'goal' | 'camera' };

export function PanelHeading({ topic }: Props): ReactElement {
  const { t } = useLocalization();
  return (
    <View style={styles.heading}>
      <Text variant="title" role="heading" color="white" align="center">
        {t(`onboarding.${topic}.title`)}
      </Text>
      <Text color="onBackgroundMuted" align="center">
        {t(`onboarding.${topic}.message`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.sm, paddingHorizontal: SPACING.xs },
});
