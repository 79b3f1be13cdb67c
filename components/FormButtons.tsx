import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SPACING } from '@/constants/theme';
import { useLocalization } from '@/hooks/useLocalization';

type Props = { isSaveDisabled?: boolean; onSave: () => void; onCancel: () => void };

/** Cancel and Save share one row, so that both stay above the keyboard on a small phone. */
export function FormButtons({ isSaveDisabled, onSave, onCancel }: Props): ReactElement {
  const { t } = useLocalization();
  return (
    <View style={styles.row}>
      <Button
        variant="secondary"
        label={t('common.cancel')}
        onPress={onCancel}
        style={styles.button}
      />
      <Button
        label={t('common.save')}
        isDisabled={isSaveDisabled}
        onPress={onSave}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, minWidth: '40%' },
});
