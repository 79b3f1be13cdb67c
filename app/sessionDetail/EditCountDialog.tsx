import { type ReactElement, useState } from 'react';

import { FormButtons } from '@/components/FormButtons';
import { Dialog } from '@/components/ui/Dialog';
import { TextField } from '@/components/ui/TextField';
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
      <FormButtons onSave={saveCount} onCancel={onClose} />
    </Dialog>
  );
}
