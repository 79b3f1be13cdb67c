import type { WatchTransport } from '@/lib/watch/types';

/** Carries the JSON strings of the watch protocol; `lib/watch` gives them meaning. */
export type WatchBridge = WatchTransport;
