import { useEffect, useEffectEvent } from 'react';

import { useWatchLink } from '@/hooks/useWatchLink';
import type { CounterView } from '@/lib/counting/types';
import type { PhoneSessionState, WatchCommand } from '@/lib/watch/types';
import { useAppSelector } from '@/store/hooks';
import { selectSettings } from '@/store/settings';

import type { CounterRunner } from './counterRunner';
import { selectStage, selectTotalCount, type SessionStage } from './counterSelectors';

const WATCH_STATUSES: Record<SessionStage, PhoneSessionState['status']> = {
  setup: 'setup',
  live: 'active',
  paused: 'paused',
  ended: 'idle',
};

/** The counter stays `idle` without camera access, which leaves the watch free to count alone. */
function selectWatchStatus(view: CounterView): PhoneSessionState['status'] {
  return view.status === 'idle' ? 'idle' : WATCH_STATUSES[selectStage(view)];
}

/** Shows the session on the watch, and takes the watch's punches and commands. */
export function useWatchAssist(
  counter: CounterRunner,
  onCommand: (command: WatchCommand) => void,
): void {
  const watchLink = useWatchLink();
  const isAssistEnabled = useAppSelector((state) => selectSettings(state).watchAssist);
  const handleCommand = useEffectEvent(onCommand);

  useEffect(() => {
    const unsubscribers = [
      watchLink.subscribeToCommands((command) => handleCommand(command)),
      watchLink.subscribeToPunches((punch) => counter.dispatch({ type: 'watchPunch', ...punch })),
      // The link sends only what has changed.
      counter.subscribeToView((view) =>
        watchLink.publishSessionState({
          status: selectWatchStatus(view),
          count: selectTotalCount(view),
          isAssistEnabled,
        }),
      ),
    ];
    return () => {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      watchLink.publishSessionState({ status: 'idle', count: 0, isAssistEnabled });
    };
  }, [counter, isAssistEnabled, watchLink]);
}
