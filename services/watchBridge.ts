import type { Unsubscribe } from './subscription';

/** Carries the JSON strings of the watch protocol; `lib/watch` gives them meaning. */
export type WatchBridge = {
  subscribeToMessages(listener: (message: string) => void): Unsubscribe;
  /** Reports the current state at once, then every change. */
  subscribeToLink(listener: (isLinked: boolean) => void): Unsubscribe;
  send(message: string): void;
};
