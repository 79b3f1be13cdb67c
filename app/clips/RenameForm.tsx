import { type ReactElement, useState } from 'react';

import { FormButtons } from '@/components/FormButtons';
import { TextField } from '@/components/ui/TextField';
import { useLocalization } from '@/hooks/useLocalization';
import { getDefaultClipName } from '@/lib/clips/clipText';
import type { Clip } from '@/lib/history/types';
import { MAX_CLIP_LABEL_LENGTH } from '@/store/clips';

type Props = { clip: Clip; onSubmit: (label: string) => void; onCancel: () => void };

export function RenameForm({ clip, onSubmit, onCancel }: Props): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const [label, setLabel] = useState(clip.label);
  const isTooLong = Array.from(label.trim()).length > MAX_CLIP_LABEL_LENGTH;

  function submitLabel(): void {
    if (!isTooLong) onSubmit(label);
  }

  return (
    <>
      <TextField
        label={t('clips.rename.field')}
        value={label}
        placeholder={getDefaultClipName(clip, localization)}
        errorMessage={
          isTooLong ? t('clips.rename.tooLong', { limit: MAX_CLIP_LABEL_LENGTH }) : null
        }
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={setLabel}
        onSubmitEditing={submitLabel}
      />
      <FormButtons isSaveDisabled={isTooLong} onSave={submitLabel} onCancel={onCancel} />
    </>
  );
}
