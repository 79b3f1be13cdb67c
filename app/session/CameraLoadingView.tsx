import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useLocalization } from '@/hooks/useLocalization';

export function CameraLoadingView({ onCancel }: { onCancel: () => void }): ReactElement {
  const colors = useColors();
  const { t } = useLocalization();
  return (
    <View style={[styles.screen, { backgroundColor: colors.black }]}>
      <Spinner size="large" color="cream" label={t('common.loading')} />
      <Text variant="heading" color="white" align="center">
        {t('session.loading')}
      </Text>
      <Button
        variant="translucent"
        label={t('common.cancel')}
        onPress={onCancel}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xl },
  button: { minWidth: 160 },
});
