import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { useEffect } from 'react';

import { useServices } from '@/services/ServicesContext';
import { useAppDispatch } from '@/store/hooks';
import { refreshToday } from '@/store/today';

/** Keeps the store's date current: at midnight, and on each return to the foreground. */
export function useTodayRefresh(): void {
  const { appLifecycle, clock } = useServices();
  const dispatch = useAppDispatch();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function refreshAndSchedule(): void {
      dispatch(refreshToday());
      const now = clock.getCurrentDate();
      clearTimeout(timer);
      timer = setTimeout(refreshAndSchedule, startOfDay(addDays(now, 1)).getTime() - now.getTime());
    }

    refreshAndSchedule();
    const unsubscribe = appLifecycle.subscribe((isForeground) => {
      if (isForeground) refreshAndSchedule();
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [appLifecycle, clock, dispatch]);
}
