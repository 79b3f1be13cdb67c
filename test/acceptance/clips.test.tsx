import { act, fireEvent, screen } from '@testing-library/react-native';

import { createClip, createSession } from '@/dev/recordFactories';

import { FakeVideoPlayer } from '../support/fakeVideoPlayer';
import { advanceTime, openTab, pressButton, renderApp, TODAY } from '../support/renderApp';
import { createPerson, getLiveCount, playFrames, startSession } from '../support/session';

const SESSIONS = [
  createSession({ id: 'older', localDate: '2027-01-04', count: 30 }),
  createSession({ id: 'newer', localDate: TODAY, count: 40 }),
];
const OLDER_CLIP = createClip(SESSIONS[0], { label: 'First week', firstPunchOffsetMs: 1300 });
const NEWER_CLIP = createClip(SESSIONS[1], { label: 'Today', firstPunchOffsetMs: 800 });
const RECORDS = { sessions: SESSIONS, clips: [OLDER_CLIP, NEWER_CLIP] };

const getFileUris = (services) => [...services.clipStorage.files.keys()];
const getPlayers = () => screen.getAllByTestId('video-view').map(({ props }) => props.player);
const getPlayingStates = () => getPlayers().map(({ playing }) => playing);
const getPlayButtons = () => screen.queryAllByRole('button', { name: /^Play clip/ });

/** In seconds, as the only row of the Clips tab shows it. */
function getListedDuration() {
  return Number(screen.getByText(/· [\d.]+ s$/).props.children.match(/([\d.]+) s$/)[1]);
}

async function saveAndOpenClips() {
  await pressButton('End');
  await pressButton('Save');
  await openTab('Clips');
}

async function openClips(options = {}) {
  const services = await renderApp({ records: RECORDS, ...options });
  await openTab('Clips');
  return services;
}

async function compareClips(options) {
  const services = await openClips(options);
  screen.getAllByRole('checkbox').forEach((checkbox) => fireEvent.press(checkbox));
  await pressButton('Compare');
  await advanceTime(300);
  return services;
}

async function renameNewerClip(label) {
  await pressButton(/^Options: Today/);
  await pressButton('Rename');
  fireEvent.changeText(screen.getByLabelText('Name'), label);
  await pressButton('Save');
}

beforeEach(() => {
  FakeVideoPlayer.getDuration = () => 4;
});

describe('recording', () => {
  test('check 6: a session of 6 punches leaves one clip of about the first 4', async () => {
    const services = await renderApp();
    const startRecording = jest.spyOn(services.clipRecorder, 'startRecording');
    const person = await startSession(services, 3);
    const fourthPunchStartMs = person.getTimeMs();
    await playFrames(services, person.punchAlternately(3));
    await saveAndOpenClips();

    const { startedAtMs } = await startRecording.mock.results[0].value;
    const clipEndMs = startedAtMs + getListedDuration() * 1000;
    expect(getPlayButtons()).toHaveLength(1);
    expect(clipEndMs - fourthPunchStartMs).toBeGreaterThan(300);
    expect(clipEndMs - fourthPunchStartMs).toBeLessThan(600);
  });

  test('low storage skips the clip with a toast', async () => {
    const services = await renderApp();
    services.clipStorage.freeBytes = 150e6;
    await startSession(services, 2);
    expect(screen.getByText(/less than 200 MB free/)).toBeOnTheScreen();
    expect(getFileUris(services)).toEqual([]);
  });

  test('a recorder error leaves no file and does not affect the count', async () => {
    const services = await renderApp();
    const person = await startSession(services, 2);
    services.clipRecorder.failRecording();
    await playFrames(services, person.punchAlternately(4));
    expect(getLiveCount()).toBe(6);
    expect(getFileUris(services)).toEqual([]);
  });

  test('End before the fourth count keeps the shorter clip', async () => {
    await startSession(await renderApp(), 2);
    await saveAndOpenClips();
    expect(getListedDuration()).toBeLessThan(2);
  });

  test('8 s with no count ends the clip, which later punches keep', async () => {
    const services = await renderApp();
    const person = await startSession(services);
    await playFrames(services, person.hold(8500));
    await playFrames(services, person.punchAlternately(2));
    await saveAndOpenClips();
    expect(getListedDuration()).toBe(8);
  });

  test('a session that ends with no count keeps no clip', async () => {
    const services = await renderApp();
    const person = await startSession(services);
    await playFrames(services, person.hold(8500));
    await pressButton('End');
    expect(getFileUris(services)).toEqual([]);
  });

  test('after a pause before the first punch, the clip shows the punches that follow', async () => {
    const services = await renderApp();
    await startSession(services);
    await pressButton('Pause');
    await pressButton('Resume');
    const person = createPerson(services);
    await playFrames(services, person.holdZeroPose());
    await playFrames(services, person.punchAlternately(6));
    await saveAndOpenClips();
    expect(getListedDuration()).toBeGreaterThan(1.5);
    expect(getFileUris(services)).toHaveLength(1);
  });

  test('the background ends the clip', async () => {
    const services = await renderApp();
    await startSession(services, 2);
    act(() => services.appLifecycle.setForeground(false));
    await advanceTime(10_000);
    act(() => services.appLifecycle.setForeground(true));
    await saveAndOpenClips();
    expect(getListedDuration()).toBeLessThan(2);
  });

  test('Discard deletes a file that is completed only afterwards', async () => {
    const services = await renderApp();
    services.clipRecorder.finishDelayMs = 3000;
    await startSession(services, 2);
    await pressButton('End');
    await advanceTime(1000);
    await pressButton('Discard session');
    await pressButton('Discard');
    await advanceTime(3000);
    expect(getFileUris(services)).toEqual([]);
  });

  test('a clip plays after the document directory has changed', async () => {
    const firstLaunch = await renderApp();
    await startSession(firstLaunch, 2);
    await saveAndOpenClips();
    screen.unmount();
    const [fileUri] = getFileUris(firstLaunch);

    await openClips({
      records: {},
      storageRows: firstLaunch.storage.getRows(),
      configureServices({ clipStorage }) {
        clipStorage.documentDirectory = 'file:///moved/';
        clipStorage.files.set(fileUri, { byteCount: 1 });
      },
    });
    await pressButton(/^Play clip/);
    expect(getPlayers()[0].uri).toBe(`file:///moved/${fileUri}`);
  });
});

describe('the Clips tab', () => {
  test('lists the newest clip first', async () => {
    await openClips();
    const names = screen.getAllByText(/^(Today|First week)$/).map(({ props }) => props.children);
    expect(names).toEqual(['Today', 'First week']);
  });

  test('a label with emoji, quotes and ../ stays a label and never becomes a path', async () => {
    const label = `../../🥋 "Sensei's" %{count}`;
    const services = await openClips();
    await renameNewerClip(label);
    expect(screen.getByText(label)).toBeOnTheScreen();
    fireEvent.press(getPlayButtons()[0]);
    await advanceTime();
    expect(getPlayers()[0].uri).toBe(`file:///documents/${NEWER_CLIP.fileUri}`);
    expect(getFileUris(services)).toEqual([OLDER_CLIP.fileUri, NEWER_CLIP.fileUri]);
  });

  test('a label over 60 characters is refused with the limit', async () => {
    await openClips();
    await renameNewerClip('a'.repeat(61));
    expect(screen.getByText('Use at most 60 characters.')).toBeOnTheScreen();
  });

  test('deleting a clip frees its space', async () => {
    await openClips();
    await pressButton(/^Options: Today/);
    await pressButton('Delete clip');
    await pressButton('Delete');
    expect(screen.getByText('2.5 MB used')).toBeOnTheScreen();
  });

  test('a missing file is marked and cannot be selected', async () => {
    await openClips({
      configureServices: ({ clipStorage }) => clipStorage.files.delete(NEWER_CLIP.fileUri),
    });
    expect(screen.getByText('Video missing')).toBeOnTheScreen();
    expect(screen.queryByRole('checkbox', { name: /Today/ })).toBeNull();
  });

  test('deleting a session deletes its clip', async () => {
    const services = await renderApp({ records: RECORDS });
    await openTab('Calendar');
    await pressButton(/^40 punches/);
    await pressButton('Delete session');
    await pressButton('Delete');
    expect(getFileUris(services)).toEqual([OLDER_CLIP.fileUri]);
  });

  test('a reset deletes every clip file', async () => {
    const services = await renderApp({ records: RECORDS });
    await openTab('Settings');
    await pressButton(/^Reset all data/);
    await pressButton('Delete everything');
    expect(getFileUris(services)).toEqual([]);
  });
});

describe('Compare', () => {
  test('check 8: two selected clips play side by side with shared play and pause', async () => {
    await compareClips();
    expect(getPlayers().map(({ uri }) => uri)).toEqual(
      [OLDER_CLIP, NEWER_CLIP].map(({ fileUri }) => `file:///documents/${fileUri}`),
    );
    expect(getPlayingStates()).toEqual([true, true]);

    await pressButton('Pause');
    expect(getPlayingStates()).toEqual([false, false]);

    await pressButton('Play');
    await advanceTime(300);
    expect(getPlayingStates()).toEqual([true, true]);
  });

  test('the scrubber has a label that its native view reads', async () => {
    await compareClips();
    expect(screen.getByLabelText('Position')).toHaveProp('accessibilityLabel', 'Position');
  });

  test('the background pauses both players', async () => {
    const services = await compareClips();
    act(() => services.appLifecycle.setForeground(false));
    expect(getPlayingStates()).toEqual([false, false]);
  });

  test('a file that fails to load is named', async () => {
    FakeVideoPlayer.getDuration = (uri) => (uri.endsWith(OLDER_CLIP.fileUri) ? null : 4);
    await compareClips();
    expect(screen.getByText(/^First week.*may be damaged/)).toBeOnTheScreen();
  });

  test('Try again loads the files anew', async () => {
    FakeVideoPlayer.getDuration = () => null;
    await compareClips();
    FakeVideoPlayer.getDuration = () => 4;
    await pressButton('Try again');
    await advanceTime(300);
    expect(getPlayingStates()).toEqual([true, true]);
  });
});
