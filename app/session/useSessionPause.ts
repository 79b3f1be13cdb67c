import { useCallback, useState } from 'react';

import type { CounterRunner } from './counterRunner';
import { selectStage } from './counterSelectors';
import { useCounterEvents } from './useCounter';

export type PauseReason = 'user' | 'interruption' | 'idle';

/** Pauses a live session and remembers why. */
export function useSessionPause(counter: CounterRunner): {
  pauseReason: PauseReason;
  pauseSession: (reason: PauseReason) => void;
} {
  const [pauseReason, setPauseReason] = useState<PauseReason>('user');

  const pauseSession = useCallback(
    (reason: PauseReason) => {
      if (selectStage(counter.getView()) !== 'live') return;
      setPauseReason(reason);
      counter.sendCommand('pause');
    },
    [counter],
  );

  useCounterEvents(counter, (event) => {
    if (event.type === 'idleTimeout') setPauseReason('idle');
  });

  return { pauseReason, pauseSession };
}
