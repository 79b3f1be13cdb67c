import type { LocalDate } from '@/lib/history/types';

import type { Unsubscribe } from './subscription';

export type Clock = {
  getCurrentDate(): Date;
  /** The calendar day of `date` in the device's current time zone. */
  getLocalDate(date: Date): LocalDate;
  /** Milliseconds from an arbitrary origin; unaffected by changes to the date or time zone. */
  getMonotonicMs(): number;
};

export type AppLifecycle = {
  /** Reports false when the app goes to the background or a call covers it, and true on return. */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
};

export type WakeLock = {
  /** Keeps the screen on until the returned function is called. */
  acquire(): () => void;
};

export type Network = {
  isOnline(): Promise<boolean>;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
};

export type IdGenerator = {
  createUuid(): string;
};
