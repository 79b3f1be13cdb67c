import { createContext, useContext, useSyncExternalStore } from 'react';

import type { WatchLink } from '@/lib/watch/watchLink';

export const WatchLinkContext = createContext<WatchLink | null>(null);

export function useWatchLink(): WatchLink {
  const watchLink = useContext(WatchLinkContext);
  if (!watchLink) throw new Error('useWatchLink requires a WatchLinkContext provider.');
  return watchLink;
}

export function useIsWatchLinked(): boolean {
  const { subscribeToLink, isLinked } = useWatchLink();
  return useSyncExternalStore(subscribeToLink, isLinked);
}
