import { DAILY_GOAL_RANGE } from './numberInput';

/** Larger goals take larger steps, so that the whole range is within a few dozen presses. */
function getStepSize(goal: number): number {
  if (goal < 200) return 10;
  return goal < 1_000 ? 50 : 250;
}

/** The next multiple of the step size above `goal`, at most the maximum goal. */
export function incrementGoal(goal: number): number {
  const stepSize = getStepSize(goal);
  return Math.min((Math.floor(goal / stepSize) + 1) * stepSize, DAILY_GOAL_RANGE.max);
}

/** The next multiple of the step size below `goal`, at least the minimum goal. */
export function decrementGoal(goal: number): number {
  const stepSize = getStepSize(goal - 1);
  return Math.max((Math.ceil(goal / stepSize) - 1) * stepSize, DAILY_GOAL_RANGE.min);
}
