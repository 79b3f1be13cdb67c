import { useEffect, useEffectEvent, useRef } from 'react';

import type { CounterView } from '@/lib/counting/types';
import { getPaceBucketCounts } from '@/lib/history/paceBuckets';
import type { CameraFacing, Session } from '@/lib/history/types';
import { useServices } from '@/services/ServicesContext';
import { useAppDispatch } from '@/store/hooks';
import { checkpointSession } from '@/store/pendingSession';
import { refreshToday } from '@/store/today';

import type { CounterRunner } from './counterRunner';
import { selectStage, selectTotalCount } from './counterSelectors';
import { useCounterChange, useCounterEvents } from './useCounter';

const CHECKPOINT_INTERVAL = 10;

type SessionStart = Pick<Session, 'startedAt' | 'localDate'>;

function selectIsPunching(view: CounterView): boolean {
  return selectStage(view) === 'live' && !view.isResting && view.trackingQuality !== 'lost';
}

/** Stores the session as pending at arming, every ten punches, and whenever punching stops. */
export function useSessionCheckpoints(
  counter: CounterRunner,
  sessionId: string,
  facing: CameraFacing,
): void {
  const { clock } = useServices();
  const dispatch = useAppDispatch();
  const sessionStart = useRef<SessionStart | null>(null);
  const punchActiveTimesMs = useRef<number[]>([]);

  function writeCheckpoint(): void {
    if (!sessionStart.current) return;
    const view = counter.getView();
    const activeDurationMs = Math.round(view.activeDurationMs);
    dispatch(
      checkpointSession({
        ...sessionStart.current,
        id: sessionId,
        endedAt: clock.getCurrentDate().toISOString(),
        source: 'camera',
        count: view.cameraCount,
        bridgedCount: view.bridgedCount,
        correctedCount: selectTotalCount(view),
        edited: false,
        camera: facing,
        clipId: null,
        activeDurationMs,
        paceBucketCounts: getPaceBucketCounts(punchActiveTimesMs.current, activeDurationMs),
      }),
    );
  }

  useCounterEvents(counter, (event) => {
    if (event.type === 'armed') {
      const startedAt = clock.getCurrentDate().toISOString();
      sessionStart.current = { startedAt, localDate: dispatch(refreshToday()) };
      writeCheckpoint();
    } else if (event.type === 'punch') {
      punchActiveTimesMs.current.push(event.activeTimeMs);
      if (event.total % CHECKPOINT_INTERVAL === 0) writeCheckpoint();
    }
  });

  useCounterChange(counter, selectStage, (stage) => {
    if (stage === 'paused' || stage === 'ended') writeCheckpoint();
  });

  useCounterChange(counter, selectIsPunching, (isPunching) => {
    if (!isPunching && selectStage(counter.getView()) === 'live') writeCheckpoint();
  });

  // Only the error boundary unmounts a live session.
  const handleUnmount = useEffectEvent(() => {
    if (selectStage(counter.getView()) === 'live') writeCheckpoint();
  });
  useEffect(() => () => handleUnmount(), []);
}
