import { type ReactElement, useEffect, useState } from 'react';

import { RootNavigator } from '@/app/navigation/RootNavigator';
import { WriteFailureBanner } from '@/app/storage/WriteFailureBanner';
import { WatchLinkContext } from '@/hooks/useWatchLink';
import { useServices } from '@/services/ServicesContext';
import { useAppStore } from '@/store/hooks';
import { createStoreWatchLink } from '@/store/watchSync';

import { useDiagnosticsFlush } from './useDiagnosticsFlush';
import { useTodayRefresh } from './useTodayRefresh';

/** The screens, and the background work that needs the stored records. */
export function LoadedApp(): ReactElement {
  const services = useServices();
  const store = useAppStore();
  const [watchLink] = useState(() => createStoreWatchLink(store, services));

  useEffect(() => watchLink.start(), [watchLink]);
  useTodayRefresh();
  useDiagnosticsFlush();

  return (
    <WatchLinkContext value={watchLink}>
      <RootNavigator />
      <WriteFailureBanner />
    </WatchLinkContext>
  );
}
