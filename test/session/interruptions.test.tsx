import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import {
  advanceTime,
  pressButton,
  renderApp,
  setForeground,
  TODAY,
} from '@/test/support/renderApp';
import {
  getLiveCount,
  getPreview,
  playFrames,
  playFramesInOneRender,
  startSession,
} from '@/test/support/session';

/** Starts the app again on what has reached storage, as after a termination. */
function relaunchApp(services) {
  const storageRows = services.storage.getRows();
  screen.unmount();
  return renderApp({ storageRows });
}

describe('pausing', () => {
  test('the background pauses the session and turns the camera off', async () => {
    const services = await renderApp();
    await startSession(services, 3);

    await setForeground(services, false);
    await setForeground(services, true);

    expect(screen.getByText(/Your session was interrupted/)).toBeOnTheScreen();
    expect(getPreview().props.isActive).toBe(false);
  });

  test('a call that takes the camera pauses the session', async () => {
    const services = await renderApp();
    await startSession(services, 3);
    fireEvent(getPreview(), 'interrupted');
    expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
  });

  test('Resume continues the count without counting the raised fist', async () => {
    const services = await renderApp();
    const person = await startSession(services, 3);
    await pressButton('Pause');
    await pressButton('Resume');

    await playFrames(services, [
      ...person.stand(),
      ...person.raiseFist('L'),
      ...person.punchAlternately(2),
    ]);

    expect(getLiveCount()).toBe(5);
  });

  test('five minutes without a count pause the session', async () => {
    const services = await renderApp();
    await startSession(services, 2);
    await advanceTime(5 * 60_000 + 1000);
    expect(screen.getByText(/No punches for five minutes/)).toBeOnTheScreen();
  });

  test('the screen stays on until the camera turns off', async () => {
    const services = await renderApp();
    await startSession(services);
    expect(services.wakeLock.acquire).toHaveBeenCalledTimes(1);
    expect(services.wakeLock.release).not.toHaveBeenCalled();

    await pressButton('Pause');

    expect(services.wakeLock.release).toHaveBeenCalledTimes(1);
  });
});

describe("Android's back button", () => {
  let backListeners;

  beforeEach(() => {
    backListeners = new Set();
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, listener) => {
      backListeners.add(listener);
      return { remove: () => backListeners.delete(listener) };
    });
  });

  async function pressBack() {
    act(() => void [...backListeners].reverse().some((listener) => listener()));
    await advanceTime();
  }

  test('pauses a live session', async () => {
    await startSession(await renderApp(), 3);
    await pressBack();
    expect(screen.getByText('Paused')).toBeOnTheScreen();
  });

  test('files the session when pressed all the way out', async () => {
    await startSession(await renderApp(), 3);

    await pressBack();
    await pressBack();
    await pressBack();

    expect(screen.getByLabelText('Lifetime: 3')).toBeOnTheScreen();
  });
});

describe('the record', () => {
  test('a count of 0 saves nothing', async () => {
    const services = await renderApp();
    await startSession(services);

    await pressButton('End');
    await advanceTime(1000);

    expect(screen.getByText('No punches were counted, so nothing was saved.')).toBeOnTheScreen();
    expect(JSON.stringify(services.storage.getRows())).not.toContain('correctedCount');
  });

  test('killed at 437 punches, the next launch files 430, once', async () => {
    const services = await renderApp();
    const person = await startSession(services);
    await playFramesInOneRender(services, person.punchAlternately(437, 200));
    expect(getLiveCount()).toBe(437);

    await relaunchApp(await relaunchApp(services));

    expect(screen.getByLabelText('Lifetime: 430')).toBeOnTheScreen();
  });

  test('killed in the background, the next launch files every punch', async () => {
    const services = await renderApp();
    await startSession(services, 7);
    await setForeground(services, false);

    await relaunchApp(services);

    expect(screen.getByLabelText('Lifetime: 7')).toBeOnTheScreen();
  });

  test('a session across midnight belongs to the day on which it armed', async () => {
    const services = await renderApp({ now: `${TODAY}T23:59:57` });
    await startSession(services, 10);
    await pressButton('End');
    await pressButton('Save');

    const rows = JSON.stringify(services.storage.getRows());
    expect(new Date().getDate()).toBe(12);
    expect(rows).toContain(`\\"localDate\\":\\"${TODAY}\\"`);
    expect(rows).not.toContain('\\"localDate\\":\\"2027-01-12\\"');
  });
});
