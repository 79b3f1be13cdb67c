import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfWeek } from 'date-fns/startOfWeek';
import * as fc from 'fast-check';

import type { Session } from '@/lib/history/types';
import { deleteSession, editSessionCount } from '@/store/sessions';
import { selectMonthDayTotals, selectStatistics, selectWeeklyTotals } from '@/store/statistics';

import { createSessionOn, loadRecords, saveSession, TODAY } from '../support/testStore';

// The reference walks calendar days with date-fns and shares no code with the app.

const formatDate = (date: Date) => lightFormat(date, 'yyyy-MM-dd');
const shiftDate = (localDate: string, dayCount: number) =>
  formatDate(addDays(parseISO(localDate), dayCount));
const sumCounts = (sessions: Session[]) =>
  sessions.reduce((total, session) => total + session.correctedCount, 0);
const sumDay = (sessions: Session[], localDate: string) =>
  sumCounts(sessions.filter((session) => session.localDate === localDate));

function countDaysBack(sessions: Session[], localDate: string): number {
  return sumDay(sessions, localDate) > 0
    ? 1 + countDaysBack(sessions, shiftDate(localDate, -1))
    : 0;
}

function getExpectedStatistics(sessions: Session[]) {
  const dates = sessions
    .filter(({ correctedCount }) => correctedCount > 0)
    .map(({ localDate }) => localDate)
    .sort();
  const highestTotal = Math.max(...dates.map((date) => sumDay(sessions, date)));
  const bestDate = dates.find((date) => sumDay(sessions, date) === highestTotal);
  return {
    lifetimeTotal: sumCounts(sessions),
    currentStreak: countDaysBack(sessions, TODAY) || countDaysBack(sessions, shiftDate(TODAY, -1)),
    bestStreak: Math.max(0, ...dates.map((date) => countDaysBack(sessions, date))),
    bestDay: bestDate ? { localDate: bestDate, total: highestTotal } : null,
  };
}

const sessionsArbitrary = fc.array(
  fc
    .tuple(fc.integer({ min: -25, max: 3 }), fc.nat(120))
    .map(([dayOffset, count]) => createSessionOn(shiftDate(TODAY, dayOffset), count)),
  { maxLength: 60, size: 'max' },
);
const parameters = { seed: 1, numRuns: 60 };

test('the store gives the statistics of a brute-force reference', async () => {
  await fc.assert(
    fc.asyncProperty(sessionsArbitrary, async (sessions) => {
      const store = await loadRecords({ sessions });
      expect(store.select(selectStatistics)).toEqual(getExpectedStatistics(sessions));
    }),
    parameters,
  );
});

test('the store keeps the memoised statistics correct through a save, an edit and a deletion', async () => {
  await fc.assert(
    fc.asyncProperty(sessionsArbitrary, fc.nat(3), async (sessions, editedCount) => {
      const [deleted, edited, saved, ...others] = sessions;
      fc.pre(deleted !== undefined && edited !== undefined && saved !== undefined);
      const store = await loadRecords({ sessions: [deleted, edited, ...others] });
      await saveSession(store, saved);
      store.dispatch(editSessionCount(edited.id, editedCount));
      await store.dispatch(deleteSession(deleted.id));
      expect(store.select(selectStatistics)).toEqual(
        getExpectedStatistics([{ ...edited, correctedCount: editedCount }, saved, ...others]),
      );
    }),
    parameters,
  );
});

test('the store gives the day totals of a brute-force reference', async () => {
  await fc.assert(
    fc.asyncProperty(sessionsArbitrary, async (sessions) => {
      const store = await loadRecords({ sessions });
      const expectedDays = Array.from({ length: 31 }, (_, index) => {
        const localDate = shiftDate('2026-03-01', index);
        const total = sumDay(sessions, localDate);
        return { localDate, total, goal: 100, goalMet: total >= 100 };
      });
      expect(store.select(selectMonthDayTotals, '2026-03')).toEqual(expectedDays);
    }),
    parameters,
  );
});

test('the store gives the weekly totals of a brute-force reference for every first weekday', async () => {
  await fc.assert(
    fc.asyncProperty(
      sessionsArbitrary,
      fc.constantFrom(...([0, 1, 2, 3, 4, 5, 6] as const)),
      async (sessions, weekStartsOn) => {
        const store = await loadRecords({ sessions });
        const getWeekStart = (date: string) =>
          formatDate(startOfWeek(parseISO(date), { weekStartsOn }));
        const expectedWeeks = [-14, -7, 0].map((dayOffset) => {
          const startDate = getWeekStart(shiftDate(TODAY, dayOffset));
          const weekSessions = sessions.filter(
            ({ localDate }) => getWeekStart(localDate) === startDate,
          );
          return { startDate, total: sumCounts(weekSessions) };
        });
        expect(store.select(selectWeeklyTotals, weekStartsOn, 3)).toEqual(expectedWeeks);
      },
    ),
    parameters,
  );
});
