import { parseISO } from 'date-fns/parseISO';
import * as fc from 'fast-check';

import { getMonthDayCount } from '@/lib/history/localDate';
import { getMonthWeeks, getShadeLevel, shiftMonth } from '@/lib/history/monthGrid';

const yearMonths = fc.integer({ min: 0, max: 600 }).map((offset) => shiftMonth('2000-01', offset));
const weekdays = fc.integer({ min: 0, max: 6 });

test('shifting a month crosses the year', () => {
  expect(shiftMonth('2027-01', -1)).toBe('2026-12');
});

test('every week starts on the first weekday', () => {
  fc.assert(
    fc.property(yearMonths, weekdays, (yearMonth, firstWeekday) =>
      getMonthWeeks(yearMonth, firstWeekday).every(
        ([firstDate]) => parseISO(firstDate).getDay() === firstWeekday,
      ),
    ),
    { seed: 1 },
  );
});

test('the weeks hold every day of the month once, and no week is empty', () => {
  fc.assert(
    fc.property(yearMonths, weekdays, (yearMonth, firstWeekday) => {
      const weeks = getMonthWeeks(yearMonth, firstWeekday).map((week) =>
        week.filter((localDate) => localDate.startsWith(yearMonth)),
      );
      const expectedDays = Array.from({ length: getMonthDayCount(yearMonth) }, (_, i) => i + 1);

      expect(weeks.flat().map((localDate) => parseISO(localDate).getDate())).toEqual(expectedDays);
      expect(weeks).not.toContainEqual([]);
    }),
    { seed: 1 },
  );
});

test.each([
  [0, 0],
  [1, 1],
  [50, 2],
  [99, 2],
  [100, 3],
  [150, 4],
])('a total of %i with a goal of 100 has shade level %i', (total, expectedLevel) => {
  expect(getShadeLevel({ total, goal: 100 })).toBe(expectedLevel);
});
