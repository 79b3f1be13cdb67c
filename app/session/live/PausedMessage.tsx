import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useLocalization } from '@/hooks/useLocalization';

import type { PauseReason } from '../useSessionPause';

export function PausedMessage({ reason }: { reason: PauseReason }): ReactElement {
  const { t } = useLocalization();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Text variant="instruction" role="heading" color="cream" align="center">
        {t('session.paused.title')}
      </Text>
      <Text variant="headline" weight="500" color="onBackgroundMuted" align="center">
        {t(`session.paused.reasons.${reason}`)}
      </Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
});
