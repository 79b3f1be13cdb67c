import { act, screen } from '@testing-library/react-native';

import { createSession } from '@/dev/recordFactories';
import { advanceTime, pressButton, renderApp, TODAY } from '@/test/support/renderApp';
import { getLiveCount, playFrames, startSession } from '@/test/support/session';

describe('the watch', () => {
  /** Leaves the view for two punches, which only the watch senses. */
  async function punchOutOfView(settings) {
    const services = await renderApp({ records: { settings } });
    act(() => services.watchBridge.setLinked(true));
    const person = await startSession(services, 2);
    for (const side of ['R', 'L']) {
      await playFrames(services, person.leaveView(500));
      act(() => services.watchBridge.emitPunch(side));
    }
    await playFrames(services, person.leaveView(500));
  }

  test('punches during a tracking gap reach the summary as corrected', async () => {
    await punchOutOfView({ watchAssist: true });
    expect(getLiveCount()).toBe(4);

    await pressButton('End');

    expect(screen.getByLabelText('From watch: 2')).toBeOnTheScreen();
  });

  test('gaps are not filled with assistance off', async () => {
    await punchOutOfView({ watchAssist: false });
    expect(getLiveCount()).toBe(2);
  });

  test('the badge follows the link', async () => {
    const services = await renderApp();
    await startSession(services);
    expect(screen.getByLabelText('Watch: Not linked')).toBeOnTheScreen();

    act(() => services.watchBridge.setLinked(true));

    expect(screen.getByLabelText('Watch: Linked')).toBeOnTheScreen();
  });

  test('Pause on the watch pauses the session', async () => {
    const services = await renderApp();
    act(() => services.watchBridge.setLinked(true));
    await startSession(services, 2);

    act(() => services.watchBridge.emitCommand('pause'));

    expect(screen.getByText('Paused')).toBeOnTheScreen();
  });

  test('a standalone run is filed with the camera denied', async () => {
    const services = await renderApp({
      configureServices: ({ camera }) => camera.setPermission('denied'),
    });
    const { startedAt, endedAt, localDate, count, activeDurationMs } = createSession({
      id: 'run',
      localDate: TODAY,
      count: 60,
    });

    act(() => {
      services.watchBridge.setLinked(true);
      services.watchBridge.finishSession({
        sessionId: services.idGenerator.createUuid(),
        startedAt,
        endedAt,
        localDate,
        count,
        activeDurationMs,
      });
    });
    await advanceTime(100);

    expect(screen.getByLabelText('Lifetime: 60')).toBeOnTheScreen();
  });
});
