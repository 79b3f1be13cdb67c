import type { Clock } from '../system';

export const systemClock: Clock = {
  getCurrentDate: () => new Date(),
  getMonotonicMs: () => performance.now(),
};
