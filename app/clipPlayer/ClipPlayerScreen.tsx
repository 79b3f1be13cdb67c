import { type ReactElement, useState } from 'react';

import type { RootScreenProps } from '@/app/navigation/routes';
import { VideoScreen } from '@/components/clips/VideoScreen';
import { useLocalization } from '@/hooks/useLocalization';
import { getClipName } from '@/lib/clips/clipText';
import { selectClipById } from '@/store/clips';
import { useAppSelector } from '@/store/hooks';

import { SingleClipPlayback } from './SingleClipPlayback';

export function ClipPlayerScreen({ route }: RootScreenProps<'ClipPlayer'>): ReactElement {
  const localization = useLocalization();
  const clip = useAppSelector((state) => selectClipById(state, route.params.clipId));
  const [attemptCount, setAttemptCount] = useState(1);

  return (
    <VideoScreen
      title={clip ? getClipName(clip, localization) : localization.t('clips.fileMissing')}
      dismissal="close"
    >
      {clip && (
        <SingleClipPlayback
          key={`${clip.id} ${attemptCount}`}
          clip={clip}
          onRetry={() => setAttemptCount(attemptCount + 1)}
        />
      )}
    </VideoScreen>
  );
}
