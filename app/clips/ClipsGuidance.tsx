import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { MessageView } from '@/components/ui/MessageView';
import { useLocalization } from '@/hooks/useLocalization';

/** Says what to do next while there are too few clips to compare. */
export function ClipsGuidance({ hasClip }: { hasClip: boolean }): ReactElement {
  const navigation = useNavigation();
  const { t } = useLocalization();
  const state = hasClip ? 'single' : 'empty';
  return (
    <Card>
      <MessageView
        icon={hasClip ? 'columns' : 'film'}
        title={t(`clips.${state}.title`)}
        message={t(`clips.${state}.message`)}
      >
        <Button
          icon="play"
          label={t('clips.empty.action')}
          onPress={() => navigation.navigate('Session')}
        />
      </MessageView>
    </Card>
  );
}
