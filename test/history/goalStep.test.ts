import * as fc from 'fast-check';

import { decrementGoal, incrementGoal } from '@/lib/history/goalStep';
import { DAILY_GOAL_RANGE } from '@/lib/history/numberInput';

const { min, max } = DAILY_GOAL_RANGE;

test.each([
  [100, 110],
  [190, 200],
  [200, 250],
  [1_000, 1_250],
  [123, 130],
  [max, max],
])('incrementing %i gives %i', (goal, expectedGoal) => {
  expect(incrementGoal(goal)).toBe(expectedGoal);
});

test.each([
  [100, 90],
  [200, 190],
  [1_000, 950],
  [123, 120],
  [min, min],
])('decrementing %i gives %i', (goal, expectedGoal) => {
  expect(decrementGoal(goal)).toBe(expectedGoal);
});

test('a decrement after an increment never ends above the original goal', () => {
  fc.assert(
    fc.property(fc.integer({ min, max }), (goal) => {
      expect(decrementGoal(incrementGoal(goal))).toBeLessThanOrEqual(goal);
    }),
    { seed: 1 },
  );
});
