import { useEffect, useEffectEvent } from 'react';

import { useWatchLink } from '@/hooks/useWatchLink';
import type { PhoneSessionState, WatchCommand } from '@/lib/watch/types';
import { useAppSelector } from '@/store/hooks';
import { selectSettings } from '@/store/settings';

import type { CounterRunner } from './counterRunner';
import { selectStage, selectTotalCount, type SessionStage } from './counterSelectors';

const WATCH_STATUSES: Record<SessionStage, PhoneSessionState['status']> = {
  setup: 'idle',
  live: 'active',
  paused: 'paused',
  ended: 'idle',
};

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
          status: WATCH_STATUSES[selectStage(view)],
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
