import { AppState } from 'react-native';

import { appLifecycle } from '@/services/device/appLifecycle';

jest.mock('react-native', () => ({ AppState: { addEventListener: jest.fn() } }));

test.each([
  { state: 'active', isForeground: true },
  { state: 'inactive', isForeground: false },
  { state: 'background', isForeground: false },
])('the app state $state reports isForeground $isForeground', ({ state, isForeground }) => {
  const listener = jest.fn();
  appLifecycle.subscribe(listener);
  const [, reportState] = AppState.addEventListener.mock.lastCall;

  reportState(state);

  expect(listener).toHaveBeenCalledWith(isForeground);
});
