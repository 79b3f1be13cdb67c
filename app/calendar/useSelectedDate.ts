import { useCallback, useState } from 'react';

import type { TabParamList } from '@/app/navigation/routes';
import type { LocalDate } from '@/lib/history/types';

/**
 * The selected day, which new route params replace. A selection of `today` moves on to the next
 * day at midnight.
 */
export function useSelectedDate(
  params: TabParamList['Calendar'],
  today: LocalDate,
): [LocalDate, (localDate: LocalDate) => void] {
  // Null follows `today`.
  const [fixedDate, setFixedDate] = useState<LocalDate | null>(null);
  const [appliedParams, setAppliedParams] = useState<typeof params>();

  const selectDate = useCallback(
    (localDate: LocalDate) => setFixedDate(localDate === today ? null : localDate),
    [today],
  );

  // Compared by reference, so that a second request for the same date applies too.
  if (params && params !== appliedParams) {
    setAppliedParams(params);
    selectDate(params.localDate);
  }

  return [fixedDate ?? today, selectDate];
}
