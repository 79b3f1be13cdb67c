import { createWatchLink, type WatchLink } from '@/lib/watch/watchLink';
import type { Services } from '@/services/types';

import type { AppStore } from './createStore';
import { receiveWatchSession } from './sessions';

/**
 * A watch link that files standalone sessions in `store`. Start it only after stored data has
 * loaded: until then nothing is acknowledged, so the watch keeps its sessions and sends them again.
 */
export function createStoreWatchLink(
  store: AppStore,
  { watchBridge, clock }: Pick<Services, 'watchBridge' | 'clock'>,
): WatchLink {
  return createWatchLink({
    bridge: watchBridge,
    clock,
    saveSession: (session) => store.dispatch(receiveWatchSession(session)),
  });
}
