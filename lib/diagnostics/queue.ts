import type { DiagnosticsEvent } from './types';

const MAX_QUEUE_LENGTH = 500;

/** Drops the oldest events beyond the limit, and metrics that JSON cannot represent. */
export function enqueueEvent(
  queue: readonly DiagnosticsEvent[],
  event: DiagnosticsEvent,
): DiagnosticsEvent[] {
  const metrics = Object.fromEntries(
    Object.entries(event.metrics).filter(([, value]) => Number.isFinite(value)),
  );
  return [...queue, { ...event, metrics }].slice(-MAX_QUEUE_LENGTH);
}
