import {
  exportDiagnostics,
  flushDiagnostics,
  recordDiagnostic,
  selectDiagnosticsQueueLength,
} from '@/store/diagnostics';
import { updateSettings } from '@/store/settings';

import {
  createSessionOn,
  loadRecords,
  relaunchStore,
  saveSession,
  TODAY,
} from '../support/testStore';

async function queueEvents(eventCount: number) {
  const store = await loadRecords({ settings: { diagnosticsOptIn: true } });
  for (let index = 0; index < eventCount; index += 1) {
    store.dispatch(recordDiagnostic('sessionEnded', { index }));
  }
  return store;
}

test('the store queues nothing by default', async () => {
  const store = await loadRecords();
  store.dispatch(recordDiagnostic('cameraFailed'));
  expect(store.select(selectDiagnosticsQueueLength)).toBe(0);
});

test('the store exports the latest 500 events', async () => {
  const store = await queueEvents(502);
  await store.dispatch(exportDiagnostics());
  const { events } = JSON.parse(store.getSharedText());
  expect(events).toHaveLength(500);
  expect(events[0].metrics).toEqual({ index: 2 });
});

test('the store keeps an event with a non-finite metric loadable', async () => {
  const store = await queueEvents(0);
  store.dispatch(recordDiagnostic('sessionEnded', { framesPerSecond: NaN }));
  expect((await relaunchStore(store)).select(selectDiagnosticsQueueLength)).toBe(1);
});

test('the store clears the queue on opt-out', async () => {
  const store = await queueEvents(2);
  store.dispatch(updateSettings({ diagnosticsOptIn: false }));
  expect(store.select(selectDiagnosticsQueueLength)).toBe(0);
});

test('the store records one event for a run of failed writes', async () => {
  const store = await queueEvents(0);
  store.storage.faults.write = 'rejected';
  await saveSession(store, createSessionOn(TODAY, 5));
  expect(store.getState().diagnostics).toMatchObject([{ name: 'storageWriteFailed' }]);
});

test('the store sends each event once when two flushes overlap', async () => {
  const store = await queueEvents(2);
  await Promise.all([store.dispatch(flushDiagnostics()), store.dispatch(flushDiagnostics())]);
  expect(store.diagnosticsSink.acceptedEvents).toHaveLength(2);
  expect(store.select(selectDiagnosticsQueueLength)).toBe(0);
});

test('the store sends nothing while offline', async () => {
  const store = await queueEvents(2);
  store.network.setOnline(false);
  await store.dispatch(flushDiagnostics());
  expect(store.diagnosticsSink.acceptedEvents).toEqual([]);
});

test('the store sends nothing after an opt-out during the network check', async () => {
  const store = await queueEvents(2);
  const flush = store.dispatch(flushDiagnostics());
  store.dispatch(updateSettings({ diagnosticsOptIn: false }));
  await flush;
  expect(store.diagnosticsSink.acceptedEvents).toEqual([]);
});

test('the store keeps the events when the sink is unreachable', async () => {
  const store = await queueEvents(2);
  store.diagnosticsSink.isReachable = false;
  await store.dispatch(flushDiagnostics());
  expect(store.select(selectDiagnosticsQueueLength)).toBe(2);
});

test('the store keeps the events that the sink refuses', async () => {
  const store = await queueEvents(2);
  store.diagnosticsSink.shouldAccept = ({ metrics }) => metrics.index === 0;
  await store.dispatch(flushDiagnostics());
  expect(store.getState().diagnostics).toMatchObject([{ metrics: { index: 1 } }]);
});
