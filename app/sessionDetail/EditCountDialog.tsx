import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { TextField } from '@/components/ui/TextField';
import { SPACING } from '@/constants/theme';
import { useLocalization } from '@/hooks/useLocalization';
import {
  EDITED_COUNT_RANGE,
  type NumberRefusalCause,
  parseEditedCount,
} from '@/lib/history/numberInput';
import { getOriginalCount } from '@/lib/history/sessionMetrics';
import type { Session } from '@/lib/history/types';
import { useAppDispatch } from '@/store/hooks';
import { editSessionCount } from '@/store/sessions';

type Props = { session: Session; onClose: () => void };

export function EditCountDialog({ session, onClose }: Props): ReactElement {
  const { t } = useLocalization();
  const dispatch = useAppDispatch();
  const [text, setText] = useState(String(session.correctedCount));
  const [refusalCause, setRefusalCause] = useState<NumberRefusalCause | null>(null);

  function changeText(newText: string): void {
    setText(newText);
    setRefusalCause(null);
  }

  function saveCount(): void {
    const parsed = parseEditedCount(text);
    if (parsed.status === 'refused') {
      setRefusalCause(parsed.cause);
      return;
    }
    dispatch(editSessionCount(session.id, parsed.value));
    onClose();
  }

  return (
    <Dialog
      title={t('calendar.edit.action')}
      message={t('calendar.edit.message', { originalCount: getOriginalCount(session) })}
      onDismiss={onClose}
    >
      <TextField
        label={t('calendar.edit.field')}
        value={text}
        errorMessage={refusalCause && t(`calendar.edit.errors.${refusalCause}`, EDITED_COUNT_RANGE)}
        inputMode="numeric"
        autoFocus
        selectTextOnFocus
        submitBehavior="submit"
        onChangeText={changeText}
        onSubmitEditing={saveCount}
      />
      <View style={styles.actions}>
        <Button
          variant="secondary"
          label={t('common.cancel')}
          onPress={onClose}
          style={styles.action}
        />
        <Button label={t('common.save')} onPress={saveCount} style={styles.action} />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  // One row, so that Save stays above the keypad on a small phone.
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1 },
});
