import { type ReactElement, useState } from 'react';

import type { RootScreenProps } from '@/app/navigation/routes';
import { VideoScreen } from '@/components/clips/VideoScreen';
import { useLocalization } from '@/hooks/useLocalization';
import { selectClipById } from '@/store/clips';
import { useAppSelector } from '@/store/hooks';

import { Comparison } from './Comparison';

export function CompareScreen({ route }: RootScreenProps<'Compare'>): ReactElement {
  const { t } = useLocalization();
  const [leftId, rightId] = route.params.clipIds;
  const leftClip = useAppSelector((state) => selectClipById(state, leftId));
  const rightClip = useAppSelector((state) => selectClipById(state, rightId));
  const [attemptCount, setAttemptCount] = useState(1);

  return (
    <VideoScreen title={t('clips.compare.title')}>
      {leftClip && rightClip && (
        <Comparison
          key={`${leftId} ${rightId} ${attemptCount}`}
          leftClip={leftClip}
          rightClip={rightClip}
          onRetry={() => setAttemptCount(attemptCount + 1)}
        />
      )}
    </VideoScreen>
  );
}
