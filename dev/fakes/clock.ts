import { systemClock } from '@/services/device/clock';
import type { Clock } from '@/services/system';

export type SkippableClock = Clock & { skipTime(durationMs: number): void };

/** The system clock, with a monotonic time that can jump ahead. */
export function createSkippableClock(): SkippableClock {
  let skippedMs = 0;
  return {
    ...systemClock,
    getMonotonicMs: () => systemClock.getMonotonicMs() + skippedMs,
    skipTime(durationMs) {
      skippedMs += durationMs;
    },
  };
}
