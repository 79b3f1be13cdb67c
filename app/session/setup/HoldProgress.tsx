import type { ReactElement } from 'react';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { useLocalization } from '@/hooks/useLocalization';

import type { CounterRunner } from '../counterRunner';
import { useCounterValue } from '../useCounter';

/** Separate from the rest of the setup, because it renders on every frame of the hold. */
export function HoldProgress({ counter }: { counter: CounterRunner }): ReactElement | null {
  const { t } = useLocalization();
  const progress = useCounterValue(counter, (view) => view.checklist.holdProgress);
  if (progress === 0) return null;
  return (
    <ProgressBar
      progress={progress}
      label={t('session.setup.holdProgress')}
      color="signalGreen"
      trackColor="videoTrack"
      height={20}
    />
  );
}
