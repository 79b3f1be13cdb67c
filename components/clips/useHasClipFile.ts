import { useMemo } from 'react';

import type { Clip } from '@/lib/history/types';
import { useServices } from '@/services/ServicesContext';

export function useHasClipFile({ fileUri }: Clip): boolean {
  const { clipStorage } = useServices();
  return useMemo(() => clipStorage.hasFile(fileUri), [clipStorage, fileUri]);
}
