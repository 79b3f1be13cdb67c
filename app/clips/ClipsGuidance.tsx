import type { ReactElement } from 'react';

import { StartSessionButton } from '@/components/StartSessionButton';
import { Card } from '@/components/ui/Card';
import { MessageView } from '@/components/ui/MessageView';
import { useLocalization } from '@/hooks/useLocalization';

/** Says what to do next while there are too few clips to compare. */
export function ClipsGuidance({ hasClip }: { hasClip: boolean }): ReactElement {
  const { t } = useLocalization();
  const state = hasClip ? 'single' : 'empty';
  return (
    <Card>
      <MessageView
        icon={hasClip ? 'columns' : 'film'}
        title={t(`clips.${state}.title`)}
        message={t(`clips.${state}.message`)}
      >
        <StartSessionButton />
      </MessageView>
    </Card>
  );
}
