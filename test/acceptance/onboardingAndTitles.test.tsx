import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Dimensions, Platform } from 'react-native';

import { TITLES } from '@/constants/titles';
import { createSession } from '@/dev/recordFactories';
import { openTab, pressButton, pressControl, renderApp, TODAY } from '@/test/support/renderApp';
import { startSession } from '@/test/support/session';

const GOAL_STEP_INDEX = 3;

const createSessions = (countsByDate: Record<string, number>) =>
  Object.entries(countsByDate).map(([localDate, count]) =>
    createSession({ id: localDate, localDate, count }),
  );

const getHeading = (name) => screen.getByRole('heading', { name });

const typeGoal = (text) => fireEvent.changeText(screen.getByLabelText('Daily goal'), text);

async function advanceToGoalStep() {
  for (let index = 0; index < GOAL_STEP_INDEX; index += 1) await pressButton('Next');
}

async function finishFromGoalStep() {
  await pressButton('Next');
  await pressButton('Continue');
}

afterEach(() => jest.restoreAllMocks());

describe('onboarding', () => {
  test('check 1: a fresh install ends at 0 of 100, no streak and an empty calendar', async () => {
    await renderApp({ records: null });

    await advanceToGoalStep();
    await finishFromGoalStep();

    expect(screen.getByLabelText('0 of 100 punches today')).toBeOnTheScreen();
    expect(screen.getByLabelText('Current streak: 0 days')).toBeOnTheScreen();
    await openTab('Calendar');
    expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
  });

  test('a swipe moves to the next panel', async () => {
    await renderApp({ records: null });

    const contentOffset = { x: Dimensions.get('window').width, y: 0 };
    fireEvent.scroll(screen.getByTestId('pager'), { nativeEvent: { contentOffset } });

    expect(getHeading('Start from zero')).toBeOnTheScreen();
  });

  test("Android's back button returns to the previous panel", async () => {
    await renderApp({ records: null });
    jest.replaceProperty(Platform, 'OS', 'android');
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await pressButton('Next');

    const [, handleBackPress] = addEventListener.mock.lastCall;
    act(() => void handleBackPress({ type: 'hardwareBackPress', timeStamp: 0 }));

    expect(getHeading('Place your phone')).toBeOnTheScreen();
  });

  test('a goal typed in full-width digits becomes the daily goal', async () => {
    await renderApp({ records: null });
    await advanceToGoalStep();

    typeGoal('１，５００');
    await finishFromGoalStep();

    expect(screen.getByLabelText('0 of 1,500 punches today')).toBeOnTheScreen();
  });

  test('the stepper continues from the chosen preset', async () => {
    await renderApp({ records: null });
    await advanceToGoalStep();

    await pressControl('radio', '300 punches');
    await pressButton('Raise the goal');

    expect(screen.getByLabelText('Daily goal')).toHaveDisplayValue('350');
  });

  test('a goal above the limit shows the range and blocks Next', async () => {
    await renderApp({ records: null });
    await advanceToGoalStep();

    typeGoal('5001');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose from 10 to 5,000 punches.');
    expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
  });

  test('the camera permission is requested only by the last step', async () => {
    const { camera } = await renderApp({ records: null });
    camera.setPermission('undetermined');
    await advanceToGoalStep();
    await pressButton('Next');
    expect(camera.getPermission()).toBe('undetermined');

    await pressButton('Continue');

    expect(camera.getPermission()).toBe('granted');
  });

  test('a refused camera permission still leads to Practice', async () => {
    const { camera } = await renderApp({ records: null });
    camera.setPermission('denied');

    await advanceToGoalStep();
    await finishFromGoalStep();

    expect(getHeading('Practice')).toBeOnTheScreen();
  });
});

describe('Practice', () => {
  test('a total above the goal reads as goal met', async () => {
    await renderApp({ records: { sessions: createSessions({ [TODAY]: 12_345 }) } });

    expect(screen.getByLabelText('12,345 of 100 punches today, goal met')).toBeOnTheScreen();
  });

  test('an earlier day reads its total against the goal of that day', async () => {
    const sessions = createSessions({ '2027-01-09': 60 });
    const goalLog = [
      { localDate: '2027-01-01', goal: 50 },
      { localDate: TODAY, goal: 100 },
    ];
    await renderApp({ records: { sessions, goalLog } });

    expect(screen.getByLabelText(/9 January: 60 of 50 punches, goal met$/)).toBeOnTheScreen();
  });

  test('the records show the lifetime total, best streak and best day', async () => {
    const sessions = createSessions({ '2027-01-02': 40, '2027-01-03': 1_200, [TODAY]: 5 });
    await renderApp({ records: { sessions } });

    expect(screen.getByLabelText('Lifetime: 1,245')).toBeOnTheScreen();
    expect(screen.getByLabelText('Best streak: 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Best day: 1,200')).toBeOnTheScreen();
  });

  test('the next title opens its own collection', async () => {
    await renderApp({ records: { sessions: createSessions({ '2027-01-10': 5, [TODAY]: 5 }) } });

    await pressButton('Next title: Crescent, 1 day to go');

    expect(screen.getByLabelText('Crescent, locked, 2 of 3 days in a row')).toBeOnTheScreen();
  });

  test('with every title earned, the card says so', async () => {
    const earnedTitles = TITLES.map(({ id }) => ({ titleId: id, earnedAt: `${TODAY}T08:00Z` }));
    await renderApp({ records: { earnedTitles } });

    expect(screen.getByRole('button', { name: 'Every title earned' })).toBeOnTheScreen();
  });
});

describe('Titles', () => {
  const sessions = createSessions({ [TODAY]: 120 });

  test("check 7: a third day in a row earns the 3-day title with today's date", async () => {
    const earlierSessions = createSessions({ '2027-01-09': 10, '2027-01-10': 10 });
    const services = await renderApp({ records: { sessions: earlierSessions } });
    await startSession(services, 3);
    await pressButton('End');
    await pressButton('Save');

    await openTab('Titles');
    await pressControl('radio', 'Streaks');

    expect(
      screen.getByRole('button', { name: 'Crescent, 3 days in a row, earned 11 Jan 2027' }),
    ).toBeOnTheScreen();
  });

  test('a locked title shows what remains and cannot be the share title', async () => {
    await renderApp({ records: { sessions } });
    await openTab('Titles');

    await pressButton('Stream, locked, 120 of 1,000 punches');

    expect(screen.getByText('880 punches to go')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Use on share card' })).toBeNull();
  });

  test('an earned title can be chosen as the share title', async () => {
    await renderApp({ records: { sessions } });
    await openTab('Titles');

    await pressButton(/^Dewdrop/);
    await pressButton('Use on share card');

    expect(screen.getByLabelText(/^Dewdrop.*on your share card$/)).toBeOnTheScreen();
  });

  test('the share title can be cleared', async () => {
    await renderApp({ records: { sessions, settings: { shareTitleId: 'dewdrop' } } });
    await openTab('Titles');

    await pressButton(/^Dewdrop.*on your share card$/);
    await pressButton('Remove from card');

    expect(screen.queryByLabelText(/on your share card$/)).toBeNull();
  });

  test('in Japanese, the kanji of a title appear once', async () => {
    await renderApp({ records: { sessions, settings: { language: 'ja' } } });

    await openTab('称号');

    expect(screen.getAllByText('露', { includeHiddenElements: true })).toHaveLength(1);
  });
});
