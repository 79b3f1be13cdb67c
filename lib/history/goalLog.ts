import type { GoalLogEntry, LocalDate } from './types';

/**
 * `goalLog` is in date order. A date before its first entry takes that entry's goal. Returns
 * undefined only for an empty log.
 */
export function getGoalOnDate(
  goalLog: readonly GoalLogEntry[],
  localDate: LocalDate,
): number | undefined {
  let goal = goalLog[0]?.goal;
  for (const entry of goalLog) {
    if (entry.localDate > localDate) break;
    goal = entry.goal;
  }
  return goal;
}

/** Drops later entries too: after a flight west they would bring the replaced goal back. */
export function appendGoal(goalLog: readonly GoalLogEntry[], entry: GoalLogEntry): GoalLogEntry[] {
  return [...goalLog.filter(({ localDate }) => localDate < entry.localDate), entry];
}
