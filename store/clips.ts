import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import { findSession, listMonths } from '@/lib/history/records';
import type { Clip } from '@/lib/history/types';

import type { AppThunk, RootState } from './createStore';
import { historySlice } from './slices/history';
import { pendingSlice } from './slices/pending';

/** In Unicode code points. */
export const MAX_CLIP_LABEL_LENGTH = 60;

const { sessionClipSet } = historySlice.actions;

/** Memoised by reference, so a change to one month sorts only that month. */
const sortNewestFirst = weakMapMemoize((clips: readonly Clip[]) =>
  [...clips].sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt)),
);

/** The clips of filed sessions, newest first. */
export const selectClips = createSelector([(state: RootState) => state.history], (history) => {
  const monthlyClips = listMonths(history).map((month) => sortNewestFirst(month.clips));
  return ([] as Clip[]).concat(...monthlyClips.reverse());
});

export const selectPendingClip = (state: RootState): Clip | null => state.pending.clip;

/** Also finds the clip of the pending session. */
export function selectClipById(state: RootState, clipId: string | null): Clip | undefined {
  if (clipId === null) return undefined;
  const pendingClip = selectPendingClip(state);
  if (pendingClip?.id === clipId) return pendingClip;
  return selectClips(state).find(({ id }) => id === clipId);
}

/**
 * Waits for the record's removal to be written, so that a termination leaves an unreferenced file
 * and not a record without a file. The next load removes a file that could not be deleted.
 */
export function deleteClipFile(clip: Clip | null | undefined): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { clipStorage, persistence }) => {
    if (!clip) return;
    await persistence.flush();
    await clipStorage.deleteFile(clip.fileUri).catch(() => undefined);
  };
}

/** Resolves to false when a file could not be listed or deleted. No recording may be in progress. */
export function deleteUnreferencedClipFiles(): AppThunk<Promise<boolean>> {
  return async (_dispatch, getState, { clipStorage }) => {
    try {
      const fileUris = await clipStorage.listFiles();
      const clips = [...selectClips(getState()), selectPendingClip(getState())];
      const referencedUris = new Set(clips.map((clip) => clip?.fileUri));
      await Promise.all(
        fileUris
          .filter((fileUri) => !referencedUris.has(fileUri))
          .map((fileUri) => clipStorage.deleteFile(fileUri)),
      );
      return true;
    } catch {
      return false;
    }
  };
}

/**
 * Links a finished recording to its pending or filed session. The file of any other session is
 * deleted, so `checkpointSession` must have been dispatched before this.
 */
export function attachClip(clip: Clip): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { pending, history } = getState();
    if (pending.session?.id === clip.sessionId) {
      dispatch(pendingSlice.actions.clipAttached(clip));
      return;
    }
    const session = findSession(history, clip.sessionId);
    if (session) dispatch(sessionClipSet({ session, clip }));
    else await dispatch(deleteClipFile(clip));
  };
}

/** An empty `label` restores the default name. */
export function renameClip(clipId: string, label: string): AppThunk {
  return (dispatch, getState) => {
    const clip = selectClipById(getState(), clipId);
    if (!clip) return;
    const storedLabel = Array.from(label.trim()).slice(0, MAX_CLIP_LABEL_LENGTH).join('');
    void dispatch(attachClip({ ...clip, label: storedLabel }));
  };
}

/** Deletes the clip of a filed session and keeps the session. */
export function deleteClip(clipId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const clip = selectClipById(getState(), clipId);
    const session = clip && findSession(getState().history, clip.sessionId);
    if (!session) return;
    dispatch(sessionClipSet({ session, clip: null }));
    await dispatch(deleteClipFile(clip));
  };
}
