import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { IconBadge } from '@/components/ui/IconBadge';
import { useLocalization } from '@/hooks/useLocalization';
import { formatClipTime, getClipName } from '@/lib/clips/clipText';
import type { Clip } from '@/lib/history/types';

import { RenameForm } from './RenameForm';

type Props = {
  clip: Clip;
  onRename: (label: string) => void;
  onDelete: () => void;
  onClose: () => void;
};

/** All steps share one `Dialog`, because iOS cannot present a modal while it dismisses another. */
export function ClipDialog({ clip, onRename, onDelete, onClose }: Props): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const [step, setStep] = useState<'options' | 'rename' | 'deletion'>('options');

  if (step === 'rename') {
    return (
      <Dialog title={t('clips.rename.title')} onDismiss={onClose}>
        <RenameForm clip={clip} onSubmit={onRename} onCancel={onClose} />
      </Dialog>
    );
  }

  if (step === 'deletion') {
    return (
      <Dialog
        title={t('clips.deletion.title')}
        message={t('clips.deletion.message')}
        illustration={<IconBadge icon="trash-2" color="error" fill="subtleFill" />}
        onDismiss={onClose}
      >
        <Button variant="destructive" label={t('common.delete')} onPress={onDelete} />
        <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
      </Dialog>
    );
  }

  return (
    <Dialog
      title={getClipName(clip, localization)}
      message={formatClipTime(clip, localization)}
      illustration={<IconBadge icon="film" />}
      onDismiss={onClose}
    >
      <Button icon="edit-2" label={t('clips.options.rename')} onPress={() => setStep('rename')} />
      <Button
        variant="secondary"
        icon="trash-2"
        label={t('clips.options.delete')}
        onPress={() => setStep('deletion')}
      />
      <Button variant="link" label={t('common.cancel')} onPress={onClose} />
    </Dialog>
  );
}
