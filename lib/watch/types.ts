import type { Side } from '@/lib/pose/types';

/** Carries the JSON strings of the watch protocol. Any message may be lost, repeated or late. */
export type WatchBridge = {
  subscribeToMessages(listener: (message: string) => void): () => void;
  /** Reports the current state as soon as it is known, then every change. */
  subscribeToLink(listener: (isLinked: boolean) => void): () => void;
  send(message: string): void;
};

export type WatchPunch = {
  side: Side;
  /** When the punch was thrown, on the phone's monotonic clock. */
  timeMs: number;
};

export type WatchCommand = 'pause' | 'resume' | 'end';

/** What the watch shows of the phone's camera session. */
export type PhoneSessionState = {
  /** `setup` lets the watch start its sensors while the wrist is still raised. */
  status: 'idle' | 'setup' | 'active' | 'paused';
  count: number;
  isAssistEnabled: boolean;
};
