import type { DiagnosticsEvent } from '@/lib/diagnostics/types';

/** A `DiagnosticsSink` that records what it accepts. */
export function createFakeDiagnosticsSink() {
  const sink = {
    acceptedEvents: [] as DiagnosticsEvent[],
    isReachable: true,
    shouldAccept: (_event: DiagnosticsEvent): boolean => true,
    async send(events: readonly DiagnosticsEvent[]) {
      if (!sink.isReachable) throw new Error('Diagnostics sink is unreachable');
      const acceptedEvents = events.filter(sink.shouldAccept);
      sink.acceptedEvents.push(...acceptedEvents);
      return acceptedEvents.map(({ id }) => id);
    },
  };
  return sink;
}
