import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '@/services/ServicesContext';

/** `onBackground` runs at once, because the system may suspend the app before its next render. */
export function useIsForeground(onBackground: () => void): boolean {
  const { appLifecycle } = useServices();
  const [isForeground, setIsForeground] = useState(true);
  const handleBackground = useEffectEvent(onBackground);

  useEffect(
    () =>
      appLifecycle.subscribe((nextIsForeground) => {
        if (!nextIsForeground) handleBackground();
        setIsForeground(nextIsForeground);
      }),
    [appLifecycle],
  );

  return isForeground;
}
