import type { DiagnosticsSink } from '../diagnosticsSink';

/** The app has no diagnostics endpoint. This sink accepts no event, so all stay on the device. */
export const diagnosticsSink: DiagnosticsSink = {
  send: () => Promise.resolve([]),
};
