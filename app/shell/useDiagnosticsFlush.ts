import { useEffect } from 'react';

import { useServices } from '@/services/ServicesContext';
import { flushDiagnostics, selectDiagnosticsQueueLength } from '@/store/diagnostics';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

/** Offers queued events to the sink when the queue changes and when the phone comes online. */
export function useDiagnosticsFlush(): void {
  const { network } = useServices();
  const dispatch = useAppDispatch();
  const queueLength = useAppSelector(selectDiagnosticsQueueLength);

  useEffect(() => {
    if (queueLength === 0) return;
    void dispatch(flushDiagnostics());
    return network.subscribe((isOnline) => {
      if (isOnline) void dispatch(flushDiagnostics());
    });
  }, [dispatch, network, queueLength]);
}
