import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { StartSessionButton } from '@/components/StartSessionButton';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useLocalization } from '@/hooks/useLocalization';

export function EmptyLogCard(): ReactElement {
  const { t } = useLocalization();
  return (
    <Card style={styles.card}>
      <Text variant="headline" role="heading" align="center">
        {t('calendar.empty.title')}
      </Text>
      <Text color="textMuted" align="center" style={styles.message}>
        {t('calendar.empty.message')}
      </Text>
      <StartSessionButton />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  message: { marginBottom: SPACING.sm },
});
