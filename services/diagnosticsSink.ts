import type { DiagnosticsEvent } from '@/lib/diagnostics/types';

export type DiagnosticsSink = {
  /** Resolves to the ids of the accepted events; rejects when the sink is unreachable. */
  send(events: readonly DiagnosticsEvent[]): Promise<string[]>;
};
