import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { MessageScreen } from '@/components/ui/MessageScreen';
import { useLocalization } from '@/hooks/useLocalization';
import { useServices } from '@/services/ServicesContext';

import type { CameraProblem } from './useCameraAccess';

const PROBLEM_ICONS: Record<CameraProblem, IconName> = {
  permissionDenied: 'lock',
  noCamera: 'camera-off',
  modelFailed: 'alert-triangle',
  cameraFailed: 'video-off',
};

type Props = {
  problem: CameraProblem;
  /** True once the counter has armed, when leaving ends the session. */
  hasSessionStarted: boolean;
  onRetry: () => void;
  onLeave: () => void;
};

export function CameraProblemScreen({
  problem,
  hasSessionStarted,
  onRetry,
  onLeave,
}: Props): ReactElement {
  const { camera } = useServices();
  const { t } = useLocalization();
  return (
    <MessageScreen
      icon={PROBLEM_ICONS[problem]}
      title={t(`session.problems.${problem}.title`)}
      message={t(`session.problems.${problem}.message`)}
    >
      {problem === 'permissionDenied' ? (
        <Button
          variant="cream"
          icon="settings"
          label={t('session.openSettings')}
          onPress={() => void camera.openSystemSettings()}
        />
      ) : (
        <Button variant="cream" icon="refresh-cw" label={t('common.retry')} onPress={onRetry} />
      )}
      <Button
        variant="translucent"
        label={t(hasSessionStarted ? 'session.endSession' : 'common.back')}
        onPress={onLeave}
      />
    </MessageScreen>
  );
}
