import { useEffect, useState } from 'react';

import type { Clip } from '@/lib/history/types';
import { useServices } from '@/services/ServicesContext';

/** Null while the thumbnail loads, and when the file has none. */
export function useThumbnailUri({ fileUri, firstPunchOffsetMs }: Clip): string | null {
  const { clipStorage } = useServices();
  const [thumbnail, setThumbnail] = useState<{ fileUri: string; uri: string } | null>(null);

  useEffect(() => {
    if (!clipStorage.hasFile(fileUri)) return;
    // A row that scrolls out of the list gives up its turn in the extraction queue.
    const controller = new AbortController();
    clipStorage.loadThumbnail(fileUri, firstPunchOffsetMs ?? 0, controller.signal).then(
      (uri) => setThumbnail({ fileUri, uri }),
      () => undefined,
    );
    return () => controller.abort();
  }, [clipStorage, fileUri, firstPunchOffsetMs]);

  return thumbnail?.fileUri === fileUri ? thumbnail.uri : null;
}
