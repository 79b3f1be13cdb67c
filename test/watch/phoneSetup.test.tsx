import { act } from '@testing-library/react-native';

import { advanceTime, pressButton, renderApp } from '@/test/support/renderApp';

async function getWatchStatusAfterStart(options = {}) {
  const { watchBridge } = await renderApp(options);
  act(() => watchBridge.setLinked(true));
  await pressButton('Start');
  await advanceTime(200);
  return watchBridge.receivedMessages.findLast(({ type }) => type === 'sessionState').status;
}

test('the watch receives the setup status before counting starts', async () => {
  expect(await getWatchStatusAfterStart()).toBe('setup');
});

test('the watch stays free for a standalone run while the camera is denied', async () => {
  const configureServices = ({ camera }) => camera.setPermission('denied');

  expect(await getWatchStatusAfterStart({ configureServices })).toBe('idle');
});
