import { useEffect } from 'react';

import { useServices } from '@/services/ServicesContext';
import { useAppDispatch } from '@/store/hooks';
import { refreshToday } from '@/store/today';

/** Midnight falls on a quarter of an hour in every time zone. */
const REFRESH_INTERVAL_MS = 15 * 60_000;

/** Keeps the store's date current: at midnight, and on each return to the foreground. */
export function useTodayRefresh(): void {
  const { appLifecycle, clock } = useServices();
  const dispatch = useAppDispatch();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function refreshAndSchedule(): void {
      dispatch(refreshToday());
      const elapsedMs = clock.getCurrentDate().getTime() % REFRESH_INTERVAL_MS;
      clearTimeout(timer);
      timer = setTimeout(refreshAndSchedule, REFRESH_INTERVAL_MS - elapsedMs);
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
