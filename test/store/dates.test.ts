import { completeOnboarding, setDailyGoal } from '@/store/settings';
import {
  selectDayTotal,
  selectLastSevenDayTotals,
  selectMonthDayTotals,
  selectStatistics,
  selectWeeklyTotals,
} from '@/store/statistics';
import { refreshToday, selectToday } from '@/store/today';

import {
  createSessionOn,
  loadRecords,
  loadRows,
  saveSession,
  TODAY,
  type TestStore,
} from '../support/testStore';
import { restoreTimeZone, setIntlTimeZone, setTimeZone } from '../support/timeZone';

afterEach(restoreTimeZone);

/** Returns the local date of `instant` in `timeZone`. */
function setClock(store: TestStore, instant: string, timeZone: string) {
  setTimeZone(timeZone);
  store.clock.date = new Date(instant);
  return store.dispatch(refreshToday());
}

async function saveSessionAt(store: TestStore, instant: string, timeZone: string) {
  const localDate = setClock(store, instant, timeZone);
  await saveSession(store, createSessionOn(localDate, 10, { startedAt: instant }));
}

describe('streaks', () => {
  test.each([
    ['start', ['2026-03-07T23:50-05:00', '2026-03-08T23:50-04:00', '2026-03-09T00:10-04:00']],
    ['end', ['2026-10-31T00:10-04:00', '2026-11-01T23:50-05:00', '2026-11-02T23:50-05:00']],
  ])('continue across the %s of daylight saving time', async (_change, instants) => {
    const store = await loadRecords();
    for (const instant of instants) await saveSessionAt(store, instant, 'America/New_York');
    expect(store.select(selectStatistics).currentStreak).toBe(3);
  });

  test('continue across a flight west that repeats a date', async () => {
    const store = await loadRecords();
    await saveSessionAt(store, '2026-03-16T07:00+09:00', 'Asia/Tokyo');
    await saveSessionAt(store, '2026-03-17T00:30+09:00', 'Asia/Tokyo');

    expect(setClock(store, '2026-03-16T18:00-07:00', 'America/Los_Angeles')).toBe('2026-03-16');
    expect(store.select(selectStatistics).currentStreak).toBe(1);
    expect(store.select(selectStatistics).bestStreak).toBe(2);

    await saveSessionAt(store, '2026-03-18T22:00-07:00', 'America/Los_Angeles');
    expect(store.select(selectStatistics).currentStreak).toBe(3);
  });

  test('end once a whole day has passed without practice', async () => {
    const store = await loadRecords({ sessions: [createSessionOn(TODAY, 10)] });
    setClock(store, '2026-03-19T23:59Z', 'UTC');
    expect(store.select(selectStatistics).currentStreak).toBe(1);
    setClock(store, '2026-03-20T00:00Z', 'UTC');
    expect(store.select(selectStatistics).currentStreak).toBe(0);
  });
});

test("the store takes today from the device's time zone while Date keeps the previous one", async () => {
  const store = await loadRecords();
  setClock(store, '2026-03-16T18:00-07:00', 'Asia/Tokyo');
  setIntlTimeZone('America/Los_Angeles');
  expect(store.dispatch(refreshToday())).toBe('2026-03-16');
});

test('the store files a session across midnight under its start date', async () => {
  const store = await loadRecords();
  const startedAt = '2026-03-31T23:58+09:00';
  const session = createSessionOn(setClock(store, startedAt, 'Asia/Tokyo'), 500, { startedAt });
  store.clock.date = new Date(session.endedAt);
  await saveSession(store, session);
  expect(store.select(selectDayTotal, '2026-03-31').total).toBe(500);
  expect(store.select(selectDayTotal, store.select(selectToday)).total).toBe(0);
});

describe('goals', () => {
  test('leaves yesterday met when the goal is raised', async () => {
    const store = await loadRows({});
    store.dispatch(completeOnboarding(100));
    await saveSession(store, createSessionOn(TODAY, 100));
    store.clock.date = new Date('2026-03-19T12:00');
    store.dispatch(setDailyGoal(500));
    expect(store.select(selectLastSevenDayTotals).slice(-2)).toEqual([
      { localDate: TODAY, total: 100, goal: 100, goalMet: true },
      { localDate: '2026-03-19', total: 0, goal: 500, goalMet: false },
    ]);
  });

  test('applies the last goal that was set on a date', async () => {
    const store = await loadRecords();
    store.dispatch(setDailyGoal(500));
    store.dispatch(setDailyGoal(50));
    expect(store.select(selectDayTotal, TODAY).goal).toBe(50);
  });

  test('keeps a goal that was set after a flight west in force on the next day', async () => {
    const store = await loadRecords();
    setClock(store, '2026-03-17T00:30+09:00', 'Asia/Tokyo');
    store.dispatch(setDailyGoal(500));
    setClock(store, '2026-03-16T18:00-07:00', 'America/Los_Angeles');
    store.dispatch(setDailyGoal(50));
    expect(store.select(selectDayTotal, '2026-03-17').goal).toBe(50);
  });
});

test('the store lists every day of a leap February west of UTC', async () => {
  const store = await loadRecords();
  setClock(store, '2028-02-10T12:00Z', 'Pacific/Honolulu');
  const dates = store.select(selectMonthDayTotals, '2028-02').map(({ localDate }) => localDate);
  expect([dates.length, dates[0], dates[28]]).toEqual([29, '2028-02-01', '2028-02-29']);
});

test('the store puts a Sunday in the week that the first weekday selects', async () => {
  const store = await loadRecords({ sessions: [createSessionOn('2026-03-15', 70)] });
  expect(store.select(selectWeeklyTotals, 0, 2)).toEqual([
    { startDate: '2026-03-08', total: 0 },
    { startDate: '2026-03-15', total: 70 },
  ]);
  expect(store.select(selectWeeklyTotals, 1, 2)).toEqual([
    { startDate: '2026-03-09', total: 70 },
    { startDate: '2026-03-16', total: 0 },
  ]);
});
