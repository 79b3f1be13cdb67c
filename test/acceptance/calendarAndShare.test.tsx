import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { BackHandler, PixelRatio, Platform } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import { createSession } from '@/dev/recordFactories';
import {
  advanceTime,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  TODAY,
} from '@/test/support/renderApp';
import { startSession } from '@/test/support/session';

jest.mock('react-native-view-shot', () => ({
  captureRef: jest.fn(async () => '/captures/card.png'),
  releaseCapture: jest.fn(),
}));

const YESTERDAY = '2027-01-10';

/** 200 punches in a two-day streak, 70 of them today. */
const SESSIONS = [
  createSession({ id: 'yesterday', localDate: YESTERDAY, count: 130 }),
  createSession({ id: 'first', localDate: TODAY, count: 40 }),
  createSession({ id: 'second', localDate: TODAY, count: 30 }),
];

beforeEach(() => jest.clearAllMocks());

const getButton = (name) => screen.getByRole('button', { name });

async function openCalendar(options = {}) {
  await renderApp({ records: { sessions: SESSIONS }, ...options });
  await openTab('Calendar');
}

async function editCount(text) {
  await openCalendar();
  await pressButton(/^40 punches, Camera/);
  await pressButton('Edit count');
  fireEvent.changeText(screen.getByLabelText('Punches'), text);
  await pressButton('Save');
}

async function openShareCard(records = {}) {
  const services = await renderApp({ records: { sessions: SESSIONS, ...records } });
  await pressButton('Share card');
  return services;
}

async function openSummary(punchCount, options = {}) {
  const services = await renderApp(options);
  await startSession(services, punchCount);
  await pressButton('End');
  return services;
}

describe('Calendar', () => {
  test('check 9: deleting a session of 40 lowers the day and lifetime totals by 40', async () => {
    await openCalendar();
    expect(screen.getByText('70 of 100')).toBeOnTheScreen();
    expect(screen.getByLabelText('Lifetime: 200')).toBeOnTheScreen();

    await pressButton(/^40 punches, Camera/);
    await pressButton('Delete session');
    await pressButton('Delete');

    expect(screen.getByText('30 of 100')).toBeOnTheScreen();
    expect(screen.getByLabelText('Lifetime: 160')).toBeOnTheScreen();
  });

  test('a day reads its date, total and goal, and lists its sessions when pressed', async () => {
    await openCalendar();

    await pressButton(/^Sunday,? 10 January 2027, 130 punches, Goal met$/);

    expect(getButton(/^130 punches, Camera/)).toBeOnTheScreen();
  });

  test('the month picker reaches a session in an earlier year', async () => {
    const sessions = [createSession({ id: 'old', localDate: '2025-03-01', count: 55 })];
    await openCalendar({ records: { sessions } });

    await pressButton(/Choose a month/);
    await pressButton('Previous year');
    await pressButton('Previous year');
    await pressButton('March 2025, 55 punches');

    expect(getButton(/^55 punches, Camera/)).toBeOnTheScreen();
  });

  test('Today returns from another month', async () => {
    await openCalendar();
    await pressButton('Previous month');
    expect(screen.getByText('December 2026')).toBeOnTheScreen();

    await pressButton('Today');

    expect(getButton(/^Today, Monday/)).toBeSelected();
  });

  test('the selection follows today into the next month at midnight', async () => {
    await openCalendar({ now: '2027-01-31T23:59:59' });

    await advanceTime(1000);

    expect(getButton(/^Today, Monday,? 1 February 2027/)).toBeSelected();
  });
});

describe('Session Detail', () => {
  test('an edit is marked beside the original count', async () => {
    await editCount('45');

    expect(screen.getByText('Edited · counted as 40')).toBeOnTheScreen();
  });

  test('an edit changes the calendar totals', async () => {
    await editCount('1,000');

    await pressButton('Back');

    expect(screen.getByText('1,030 of 100')).toBeOnTheScreen();
    expect(screen.getByLabelText('Lifetime: 1,160')).toBeOnTheScreen();
  });

  test.each([
    ['', 'Enter the number of punches.'],
    ['12.5', 'Enter a whole number, such as 120.'],
    ['20001', 'Enter a number from 0 to 20,000.'],
  ])('an edit to "%s" is refused with its cause', async (text, expectedMessage) => {
    await editCount(text);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(screen.queryByText(/^Edited/)).toBeNull();
  });
});

describe('Share Card', () => {
  test("check 11: the card shows today's count, the streak and the title, and is shared", async () => {
    const { fileExchange } = await openShareCard();

    await pressControl('radio', 'Dewdrop');
    await pressButton('Share');

    const card = within(screen.getByRole('img', { name: /^Card preview/ }));
    expect(card.getByText('70')).toBeOnTheScreen();
    expect(card.getByText('2-day streak')).toBeOnTheScreen();
    expect(card.getByText(/^Dewdrop/)).toBeOnTheScreen();
    expect(fileExchange.shareImage.mock.calls).toEqual([['/captures/card.png']]);
  });

  test('choosing no title removes the stored title from the card', async () => {
    await openShareCard({ settings: { shareTitleId: 'dewdrop' } });

    await pressControl('radio', 'No title');
    await pressButton('Close');
    await pressButton('Share card');

    expect(screen.getByLabelText('Card preview, 70 punches, 2-day streak')).toBeOnTheScreen();
  });

  test.each([
    ['ios', { width: 360, height: 640 }],
    ['android', { width: 1080, height: 1920 }],
  ] as const)('on %s, 1080×1920 pixels are requested as %o', async (platform, expectedSize) => {
    await openShareCard();
    const pixelRatio = jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
    const replacedPlatform = jest.replaceProperty(Platform, 'OS', platform);

    await pressButton('Share');
    replacedPlatform.restore();
    pixelRatio.mockRestore();

    expect(jest.mocked(captureRef).mock.calls[0][1]).toEqual({ ...expectedSize, format: 'png' });
  });

  test('Share is busy until the share sheet closes', async () => {
    const { fileExchange } = await openShareCard();
    fileExchange.shareImage.mockReturnValue(new Promise(() => {}));

    await pressButton('Share');

    expect(getButton('Share')).toBeBusy();
  });

  test('a failure to share is reported and leaves no temporary file', async () => {
    const { fileExchange } = await openShareCard();
    fileExchange.shareImage.mockRejectedValue(new Error('The share sheet is unavailable.'));

    await pressButton('Share');

    expect(screen.getByRole('alert')).toHaveTextContent(/could not be shared/);
    expect(releaseCapture).toHaveBeenCalledWith('/captures/card.png');
  });
});

describe('Summary', () => {
  const sessionBelowGoal = createSession({ id: 'earlier', localDate: TODAY, count: 98 });

  test("Android's back button files the session once", async () => {
    const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
    await openSummary(3);
    const [, handleBack] = addBackListener.mock.calls[0];

    act(() => void handleBack());
    await openTab('Calendar');

    expect(screen.getByLabelText('Lifetime: 3')).toBeOnTheScreen();
  });

  test('the second tap of a double tap on End does not reach Discard', async () => {
    await openSummary(3);

    await pressButton('Discard session');

    expect(screen.queryByText('Discard this session?')).toBeNull();
  });

  test('Discard saves nothing', async () => {
    await openSummary(3);
    await advanceTime(1000);

    await pressButton('Discard session');
    await pressButton('Discard');
    await openTab('Calendar');

    expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
  });

  test("after midnight, the goal and the selected day are the session's own date", async () => {
    await openSummary(3, { records: { sessions: [sessionBelowGoal] }, now: `${TODAY}T23:59:30` });
    await advanceTime(30_000);
    expect(screen.getByText('Daily goal met')).toBeOnTheScreen();

    await pressButton('Save');

    expect(getButton(/11 January 2027, 101 punches/)).toBeSelected();
  });

  test('the share card includes the unsaved session and its provisional title', async () => {
    await openSummary(3, { records: { sessions: [sessionBelowGoal] } });

    await pressButton('Share card');
    await pressControl('radio', 'Dewdrop');

    expect(
      screen.getByLabelText('Card preview, 101 punches, 1-day streak, Dewdrop'),
    ).toBeOnTheScreen();
  });

  test("after midnight, the share card shows the session's own date", async () => {
    await openSummary(3, { records: { sessions: [sessionBelowGoal] }, now: `${TODAY}T23:59:30` });
    await advanceTime(30_000);

    await pressButton('Share card');

    expect(screen.getByLabelText(/^Card preview, 101 punches/)).toBeOnTheScreen();
  });

  test('closing the share card returns to the summary', async () => {
    await openSummary(3);

    await pressButton('Share card');
    await pressButton('Close');

    expect(getButton('Discard session')).toBeOnTheScreen();
  });

  test('a clip that finishes after End appears', async () => {
    await openSummary(3, {
      configureServices: ({ clipRecorder }) => (clipRecorder.finishDelayMs = 2000),
    });
    expect(screen.queryByRole('button', { name: /^Play/ })).toBeNull();

    await advanceTime(2000);

    expect(getButton(/^Play/)).toBeOnTheScreen();
  });
});
