import { useState } from 'react';

import { TITLES, type TitleId } from '@/constants/titles';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectSettings, updateSettings } from '@/store/settings';
import { selectEarnedTitles, selectProvisionalTitles } from '@/store/titles';

type ShareTitle = {
  /** The earned titles and those that the pending session earns, in the order of `TITLES`. */
  availableIds: TitleId[];
  selectedId: TitleId | null;
  selectTitle: (titleId: TitleId | null) => void;
};

export function useShareTitle(): ShareTitle {
  const dispatch = useAppDispatch();
  const storedId = useAppSelector((state) => selectSettings(state).shareTitleId);
  const earnedIds = useAppSelector(selectEarnedTitles).map(({ titleId }) => titleId);
  const provisionalIds = useAppSelector(selectProvisionalTitles).map(({ id }) => id);
  const [selectedId, setSelectedId] = useState(storedId);

  function selectTitle(titleId: TitleId | null): void {
    setSelectedId(titleId);
    // A provisional title is not stored, because its session can still be discarded.
    if (titleId === null || earnedIds.includes(titleId)) {
      dispatch(updateSettings({ shareTitleId: titleId }));
    }
  }

  const availableIds = TITLES.map(({ id }) => id).filter(
    (id) => earnedIds.includes(id) || provisionalIds.includes(id),
  );
  return { availableIds, selectedId, selectTitle };
}
