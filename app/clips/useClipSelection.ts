import { useCallback, useMemo, useState } from 'react';

import type { Clip } from '@/lib/history/types';

type ClipSelection = {
  /** At most two, in the order of `clips`. */
  selectedIds: string[];
  /** A third clip replaces the second, so that one clip can be compared with several others. */
  toggleClip: (clipId: string) => void;
  clearSelection: () => void;
};

export function useClipSelection(clips: Clip[]): ClipSelection {
  const [pickedIds, setPickedIds] = useState<string[]>([]);

  const selectedIds = useMemo(() => {
    if (pickedIds.length === 0 || clips.length < 2) return [];
    return clips.filter(({ id }) => pickedIds.includes(id)).map(({ id }) => id);
  }, [clips, pickedIds]);

  // Drops a clip that was deleted, here or with its session.
  if (selectedIds.length < pickedIds.length) setPickedIds(selectedIds);

  const toggleClip = useCallback((clipId: string) => {
    setPickedIds((ids) =>
      ids.includes(clipId) ? ids.filter((id) => id !== clipId) : [...ids.slice(0, 1), clipId],
    );
  }, []);

  return { selectedIds, toggleClip, clearSelection: () => setPickedIds([]) };
}
