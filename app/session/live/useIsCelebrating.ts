import { useEffect, useState } from 'react';

import { useServices } from '@/services/ServicesContext';
import { useAppStore } from '@/store/hooks';
import { markGoalCelebrated, selectLastCelebrationDate } from '@/store/settings';

import type { CounterRunner } from '../counterRunner';
import { useCounterEvents } from '../useCounter';
import { useSound } from '../useSound';
import { useSessionDay } from './useSessionDay';

export const CELEBRATION_DURATION_MS = 2400;

/** True for a moment after the punch that reaches the goal, at most once a day. */
export function useIsCelebrating(counter: CounterRunner): boolean {
  const { haptics } = useServices();
  const store = useAppStore();
  const playSound = useSound();
  const day = useSessionDay();
  const [wasGoalMetAtStart] = useState(day.goalMet);
  const [isCelebrating, setIsCelebrating] = useState(false);

  useCounterEvents(counter, (event) => {
    // A watch run that arrives mid-session can take the total past the goal between two punches.
    if (event.type !== 'punch' || wasGoalMetAtStart || day.total + event.total < day.goal) return;
    // Read from the store, because several punches can be counted before the next render.
    if (selectLastCelebrationDate(store.getState()) === day.localDate) return;
    store.dispatch(markGoalCelebrated(day.localDate));
    playSound('celebration');
    haptics.play('success');
    setIsCelebrating(true);
  });

  useEffect(() => {
    if (!isCelebrating) return;
    const timer = setTimeout(() => setIsCelebrating(false), CELEBRATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isCelebrating]);

  return isCelebrating;
}
