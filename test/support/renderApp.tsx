import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/app/App';
import { createStorageRows, type StoredRecords } from '@/dev/storedRecords';

import { createTestServices } from './createTestServices';

export const TODAY = '2027-01-11';

export type TestServices = ReturnType<typeof createTestServices>;

type Options = {
  /** What an onboarded user has stored; null is a fresh install. */
  records?: StoredRecords | null;
  /** Raw storage contents, in place of `records`. */
  storageRows?: Record<string, string>;
  /** A local time. */
  now?: string;
  /** Changes the fakes before the app starts. */
  configureServices?: (services: TestServices) => void;
};

/** Runs timers and pending promises for `durationMs` of fake time. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the whole app on fake timers and returns its services. */
export async function renderApp({
  records = {},
  storageRows = records ? createStorageRows(records) : {},
  now = `${TODAY}T09:00`,
  configureServices,
}: Options = {}) {
  jest.useFakeTimers({ now: new Date(now) });
  const services = createTestServices(storageRows);
  for (const { fileUri } of records?.clips ?? []) {
    services.clipStorage.files.set(fileUri, { byteCount: 2_500_000 });
  }
  configureServices?.(services);
  render(<App services={services} />);
  await advanceTime();
  return services;
}

export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export const pressButton = (name) => pressControl('button', name);

export const openTab = (name) => pressControl('tab', name);

export async function setForeground(services: TestServices, isForeground: boolean) {
  act(() => services.appLifecycle.setForeground(isForeground));
  await advanceTime();
}
