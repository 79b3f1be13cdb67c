import type { LocalDate } from '@/lib/history/types';

import type { Clock } from '../system';

/**
 * After a change of time zone, Hermes keeps `Date` in the previous zone until the app restarts. A
 * newly constructed `Intl` format reads the zone from the system.
 */
function getLocalDate(date: Date): LocalDate {
  const format = new Intl.DateTimeFormat('en-US', {
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  });
  const [month, day, year] = format.format(date).split('/');
  return `${year}-${month}-${day}`;
}

export const systemClock: Clock = {
  getCurrentDate: () => new Date(),
  getLocalDate,
  getMonotonicMs: () => performance.now(),
};
