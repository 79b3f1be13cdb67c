import { screen } from '@testing-library/react-native';

import { createSession } from '@/dev/recordFactories';
import { advanceTime, openTab, pressButton, renderApp, TODAY } from '@/test/support/renderApp';
import {
  countSounds,
  getLiveCount,
  getSpokenTexts,
  playFrames,
  startSession,
} from '@/test/support/session';

test('check 2: right, left and right from the zero pose count 3, with three ticks', async () => {
  const services = await renderApp();
  const person = await startSession(services);

  await playFrames(services, [...person.punch('R'), ...person.punch('L'), ...person.punch('R')]);

  expect(getLiveCount()).toBe(3);
  expect(countSounds(services, 'tick')).toBe(3);
});

test('check 3: the tenth punch shows 10 and speaks it', async () => {
  const services = await renderApp();
  const person = await startSession(services, 9);
  services.speechSynthesizer.speak.mockClear();

  await playFrames(services, person.punch('L'));

  expect(getLiveCount()).toBe(10);
  expect(getSpokenTexts(services)).toEqual(['10']);
});

test('check 4: a second right punch in a row leaves the count at 5', async () => {
  const services = await renderApp();
  const person = await startSession(services, 5);

  await playFrames(services, person.punch('R'));

  expect(getLiveCount()).toBe(5);
});

test('check 5: reaching the goal celebrates once, and punching on does not again', async () => {
  const sessions = [createSession({ id: 'earlier', localDate: TODAY, count: 18 })];
  const services = await renderApp({ records: { settings: { dailyGoal: 20 }, sessions } });
  const person = await startSession(services, 1);
  expect(screen.queryByText('Goal reached!')).toBeNull();

  await playFrames(services, person.punchAlternately(1));
  expect(screen.getByText('Goal reached!')).toBeOnTheScreen();

  await playFrames(services, person.punchAlternately(10));
  expect(screen.getByText('Today 30 / 20')).toBeOnTheScreen();
  expect(screen.queryByText('Goal reached!')).toBeNull();
  expect(countSounds(services, 'celebration')).toBe(1);
});

test('check 10: with the camera denied, Start explains and Calendar still opens', async () => {
  await renderApp({ configureServices: ({ camera }) => camera.setPermission('denied') });

  await pressButton('Start');
  expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();

  await pressButton('Back');
  await openTab('Calendar');
  expect(screen.getByRole('heading', { name: 'Calendar' })).toBeOnTheScreen();
});

test('check 12: a whole session saves without a network', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch');
  const services = await renderApp({
    records: { settings: { diagnosticsOptIn: true } },
    configureServices: ({ network }) => network.setOnline(false),
  });
  await startSession(services, 12);
  await pressButton('End');
  await pressButton('Save');
  await advanceTime(1000);

  await renderApp({ storageRows: services.storage.getRows() });

  expect(screen.getByLabelText('Lifetime: 12')).toBeOnTheScreen();
  expect(services.diagnosticsSink.send).not.toHaveBeenCalled();
  expect(fetchSpy).not.toHaveBeenCalled();
});
