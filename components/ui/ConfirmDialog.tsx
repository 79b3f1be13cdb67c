import type { ReactElement } from 'react';

import { useLocalization } from '@/hooks/useLocalization';

import { Button } from './Button';
import { Dialog } from './Dialog';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';

type Props = {
  title: string;
  message: string;
  confirmLabel: string;
  icon?: IconName;
  onConfirm: () => void;
  onCancel: () => void;
};

/** Asks before an action that cannot be undone. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  icon = 'trash-2',
  onConfirm,
  onCancel,
}: Props): ReactElement {
  const { t } = useLocalization();
  return (
    <Dialog
      title={title}
      message={message}
      illustration={<IconBadge icon={icon} color="error" fill="subtleFill" />}
      onDismiss={onCancel}
    >
      <Button variant="destructive" label={confirmLabel} onPress={onConfirm} />
      <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
    </Dialog>
  );
}
