import type { DiagnosticsEventName } from '@/lib/diagnostics/types';

import type { AppThunk, RootState } from './createStore';
import { selectSettings } from './settings';
import { diagnosticsSlice } from './slices/diagnostics';
import { runtimeSlice } from './slices/runtime';
import { refreshToday } from './today';

const { eventQueued, eventsAccepted } = diagnosticsSlice.actions;
const { diagnosticsFlushingChanged } = runtimeSlice.actions;

export const selectDiagnosticsQueueLength = (state: RootState): number => state.diagnostics.length;

/** Does nothing unless the user opted in. */
export function recordDiagnostic(
  name: DiagnosticsEventName,
  metrics: Record<string, number> = {},
): AppThunk {
  return (dispatch, getState, { clock, idGenerator }) => {
    if (!selectSettings(getState()).diagnosticsOptIn) return;
    const occurredAt = clock.getCurrentDate().toISOString();
    dispatch(eventQueued({ id: idGenerator.createUuid(), occurredAt, name, metrics }));
  };
}

/** Sends the queue when the device is online. Never rejects. */
export function flushDiagnostics(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { diagnosticsSink, network }) => {
    if (getState().diagnostics.length === 0 || getState().runtime.isFlushingDiagnostics) return;
    dispatch(diagnosticsFlushingChanged(true));
    try {
      if (!(await network.isOnline())) return;
      // The user may have opted out during the network check.
      const queue = getState().diagnostics;
      const acceptedIds = queue.length > 0 ? await diagnosticsSink.send(queue) : [];
      if (acceptedIds.length > 0) dispatch(eventsAccepted(acceptedIds));
    } catch {
      // The events stay queued for the next flush.
    } finally {
      dispatch(diagnosticsFlushingChanged(false));
    }
  };
}

/** Rejects when the file cannot be shared. */
export function exportDiagnostics(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { fileExchange }) => {
    const text = JSON.stringify({ events: getState().diagnostics }, null, 2);
    await fileExchange.shareJsonFile(`senbon-diagnostics-${dispatch(refreshToday())}.json`, text);
  };
}
