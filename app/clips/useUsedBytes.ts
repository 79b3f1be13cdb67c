import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useServices } from '@/services/ServicesContext';

/** Measured while the tab has focus. Null until the first result and when measuring fails. */
export function useUsedBytes(): { usedBytes: number | null; refreshUsedBytes: () => void } {
  const { clipStorage } = useServices();
  const [usedBytes, setUsedBytes] = useState<number | null>(null);

  const refreshUsedBytes = useCallback(() => {
    clipStorage.getUsedBytes().then(setUsedBytes, () => setUsedBytes(null));
  }, [clipStorage]);

  useFocusEffect(refreshUsedBytes);
  return { usedBytes, refreshUsedBytes };
}
