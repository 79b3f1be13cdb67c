import type { ClockResponseMessage } from './messages';

/** Only recent round trips are kept, so the offset follows an adjustment of the watch's clock. */
const ROUND_TRIP_COUNT = 5;

/** The offset's error is at most half the round trip, so a slower one cannot place a punch. */
const MAX_ROUND_TRIP_MS = 1_000;

type RoundTrip = { durationMs: number; offsetMs: number };

type ClockSync = {
  /** Returns true when the round trip was usable and more are needed to fill the window. */
  addResponse(response: Omit<ClockResponseMessage, 'type'>, receivedAtMs: number): boolean;
  /** Returns null until a round trip has completed. */
  convertToPhoneTime(watchTimeMs: number): number | null;
  reset(): void;
};

/** Estimates the offset between the two clocks from the fastest recent round trip. */
export function createClockSync(): ClockSync {
  let roundTrips: RoundTrip[] = [];

  return {
    addResponse({ phoneTimeMs, t }, receivedAtMs) {
      const durationMs = receivedAtMs - phoneTimeMs;
      if (durationMs < 0 || durationMs > MAX_ROUND_TRIP_MS) return false;
      const offsetMs = phoneTimeMs + durationMs / 2 - t;
      roundTrips = [...roundTrips, { durationMs, offsetMs }].slice(-ROUND_TRIP_COUNT);
      return roundTrips.length < ROUND_TRIP_COUNT;
    },
    convertToPhoneTime(watchTimeMs) {
      const [fastest] = [...roundTrips].sort(
        (first, second) => first.durationMs - second.durationMs,
      );
      return fastest ? watchTimeMs + fastest.offsetMs : null;
    },
    reset() {
      roundTrips = [];
    },
  };
}
