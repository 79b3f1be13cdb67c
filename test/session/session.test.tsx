import { act, fireEvent, screen } from '@testing-library/react-native';
import { createAudioPlayer } from 'expo-audio';
import { BackHandler } from 'react-native';

import { SkeletonOverlay } from '@/app/session/SkeletonOverlay';
import { createSession } from '@/dev/recordFactories';
import { createSoundPlayer } from '@/services/device/soundPlayer';
import { advanceTime, openTab, pressButton, renderApp, TODAY } from '@/test/support/renderApp';
import {
  countSounds,
  createPerson,
  getLiveCount,
  getSpokenTexts,
  playFrames,
  playFramesInOneRender,
  startSession,
} from '@/test/support/session';

jest.mock('expo-audio', () => ({
  setAudioModeAsync: async () => {},
  setIsAudioActiveAsync: async () => {},
  createAudioPlayer: jest.fn(() => ({ addListener: () => {}, play: () => {} })),
}));

const getPreview = () => screen.getByTestId('camera-preview', { includeHiddenElements: true });

async function setForeground(services, isForeground) {
  act(() => services.appLifecycle.setForeground(isForeground));
  await advanceTime();
}

/** Starts the app again on what has reached storage, as after a termination. */
function relaunchApp(services, options = {}) {
  const storageRows = services.storage.getRows();
  screen.unmount();
  return renderApp({ storageRows, ...options });
}

describe('camera setup', () => {
  test.each([
    ['nobody is in view', (person) => person.leaveView(1000), 0.18, 'Step into view'],
    ['the user is too close', (person) => person.stand(), 0.4, 'Step back'],
    ['the user is too far away', (person) => person.stand(), 0.08, 'Come closer'],
    ['the checklist is met', (person) => person.stand(), 0.18, 'Left fist out'],
  ])(
    'shows and speaks the next step when %s',
    async (_condition, createFrames, scale, instruction) => {
      const services = await renderApp();
      await pressButton('Start');

      await playFrames(services, createFrames(createPerson(services, { scale })));

      expect(screen.getByRole('heading', { name: instruction })).toBeOnTheScreen();
      expect(getSpokenTexts(services).at(-1)).toContain(instruction);
    },
  );

  test('arming has its own sound', async () => {
    const services = await renderApp();
    await startSession(services);
    expect(services.soundPlayer.play.mock.calls).toEqual([['armed']]);
  });

  test('the toggle switches from the default camera to the other', async () => {
    await renderApp({ records: { settings: { defaultCamera: 'rear' } } });
    await pressButton('Start');

    await pressButton('Switch to the front camera');

    expect(getPreview().props.facing).toBe('front');
  });

  test('a device with only a rear camera uses it', async () => {
    const services = await renderApp();
    services.camera.getAvailableFacings = async () => ['rear'];
    await pressButton('Start');
    expect(getPreview().props.facing).toBe('rear');
  });

  test('the camera is off while the placement guide is open', async () => {
    await renderApp();
    await pressButton('Start');
    await pressButton('Placement guide');
    expect(getPreview().props.isActive).toBe(false);
  });
});

describe('camera problems', () => {
  test('a model that fails to load shows its error and leaves the other tabs usable', async () => {
    const services = await renderApp();
    services.poseSource.loadModel = () => Promise.reject(new Error('Invalid model'));

    await pressButton('Start');
    expect(screen.getByText('The counter could not start')).toBeOnTheScreen();

    await pressButton('Back');
    await openTab('Titles');
    expect(screen.getByRole('heading', { name: 'Titles' })).toBeOnTheScreen();
  });

  test('a device without a camera says so', async () => {
    const services = await renderApp();
    services.camera.getAvailableFacings = async () => [];
    await pressButton('Start');
    expect(screen.getByText('No camera found')).toBeOnTheScreen();
  });

  test('granting the permission in the system settings continues to the setup', async () => {
    const services = await renderApp();
    services.camera.setPermission('denied');
    await pressButton('Start');

    await pressButton('Open Settings');
    await setForeground(services, true);

    expect(screen.getByText('Step into view')).toBeOnTheScreen();
  });

  test('a permission revoked while away still lets the session end and save', async () => {
    const services = await renderApp();
    await startSession(services, 3);
    await setForeground(services, false);
    services.camera.setPermission('denied');
    await setForeground(services, true);

    await pressButton('End session');
    await pressButton('Save');

    expect(screen.getByLabelText('Lifetime: 3')).toBeOnTheScreen();
  });

  test('a camera error keeps the count for a retry', async () => {
    const services = await renderApp();
    await startSession(services, 3);

    fireEvent(getPreview(), 'error', new Error('Camera in use'));
    await pressButton('Try again');

    expect(screen.getByText('Paused')).toBeOnTheScreen();
    expect(getLiveCount()).toBe(3);
  });
});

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

describe('feedback', () => {
  test('each punch taps', async () => {
    const services = await renderApp();
    await startSession(services, 2);
    expect(services.haptics.play.mock.calls).toEqual([['tap'], ['tap']]);
  });

  test('nothing sounds with sounds off', async () => {
    const services = await renderApp({ records: { settings: { soundOn: false } } });
    await startSession(services, 2);
    expect(services.soundPlayer.play).not.toHaveBeenCalled();
  });

  test('nothing is spoken with the voice off', async () => {
    const services = await renderApp({ records: { settings: { voiceOn: false } } });
    await startSession(services, 10);
    expect(services.speechSynthesizer.speak).not.toHaveBeenCalled();
  });

  test('leaving the view shows and speaks "Step back into view"', async () => {
    const services = await renderApp();
    const person = await startSession(services, 2);

    await playFrames(services, person.leaveView(3500));

    expect(screen.getByText('Step back into view')).toBeOnTheScreen();
    expect(getSpokenTexts(services).at(-1)).toMatch(/^Step back\sinto view$/);
  });

  test('a goal that was celebrated today is not celebrated again after it is raised', async () => {
    const services = await renderApp({
      records: {
        settings: { dailyGoal: 20 },
        sessions: [createSession({ id: 'earlier', localDate: TODAY, count: 18 })],
        lastCelebrationDate: TODAY,
      },
    });
    await startSession(services, 3);
    expect(countSounds(services, 'celebration')).toBe(0);
  });

  test('a goal that a watch run passes mid-session is celebrated at the next punch', async () => {
    const services = await renderApp();
    const person = await startSession(services, 2);
    const run = createSession({ id: 'run', localDate: TODAY, count: 120 });

    act(() => {
      services.watchBridge.setLinked(true);
      services.watchBridge.finishSession({ ...run, sessionId: services.idGenerator.createUuid() });
    });
    await playFrames(services, person.punchAlternately(2));

    expect(countSounds(services, 'celebration')).toBe(1);
  });

  test('a goal that was met before the session is not celebrated', async () => {
    const services = await renderApp({
      records: { sessions: [createSession({ id: 'earlier', localDate: TODAY, count: 120 })] },
    });
    await startSession(services, 1);
    expect(countSounds(services, 'celebration')).toBe(0);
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

describe('cost', () => {
  test('5,000 punches give 5,000 ticks and 500 announcements without another player', async () => {
    const services = await renderApp();
    const { prepare, play } = createSoundPlayer();
    Object.assign(services.soundPlayer, { prepare, play: jest.fn(play) });
    const person = await startSession(services);
    const expectedPlayerCount = jest.mocked(createAudioPlayer).mock.calls.length;
    services.speechSynthesizer.speak.mockClear();

    await playFramesInOneRender(services, person.punchAlternately(5000, 200));

    expect(countSounds(services, 'tick')).toBe(5000);
    expect(getSpokenTexts(services)).toHaveLength(500);
    expect(createAudioPlayer).toHaveBeenCalledTimes(expectedPlayerCount);
  });

  test('a frame without a count renders only the overlay', async () => {
    const services = await renderApp();
    const person = await startSession(services, 1);
    // A component that renders again gives its children new props objects.
    const previousProps = new Set(screen.UNSAFE_root.findAll(() => true).map(({ props }) => props));

    await playFrames(services, person.hold(33));

    const updatedSubtrees = screen.UNSAFE_root.findAll(({ props }) => !previousProps.has(props), {
      deep: false,
    });
    expect(updatedSubtrees.map(({ parent }) => parent.type)).toEqual([SkeletonOverlay]);
  });
});
