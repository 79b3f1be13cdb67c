import { useVideoPlayer, type VideoPlayer } from 'expo-video';
import { useEffect, useState, useSyncExternalStore } from 'react';

import {
  createSyncedPlayback,
  type PlaybackState,
  type SyncedPlayback,
  type Track,
} from '@/lib/clips/syncedPlayback';
import type { Clip } from '@/lib/history/types';
import { useServices } from '@/services/ServicesContext';

export function useClipPlayer(clip: Clip): VideoPlayer {
  const { clipStorage } = useServices();
  return useVideoPlayer(clipStorage.getAbsoluteUri(clip.fileUri), (player) => {
    // A clip has no sound, so it must not stop the user's music.
    player.muted = true;
    player.audioMixingMode = 'mixWithOthers';
  });
}

/** Reads `tracks` once; remount the caller to play others. Pauses when the app loses the foreground. */
export function useSyncedPlayback(tracks: Track[]): SyncedPlayback {
  const { appLifecycle, clock } = useServices();
  const [playback] = useState(() => createSyncedPlayback(tracks, () => clock.getMonotonicMs()));

  useEffect(() => playback.connect(), [playback]);
  useEffect(
    () =>
      appLifecycle.subscribe((isForeground) => {
        if (!isForeground) playback.pause();
      }),
    [appLifecycle, playback],
  );
  return playback;
}

/** Renders again only when the selected value changes. */
export function usePlaybackValue<Value>(
  playback: SyncedPlayback,
  selectValue: (state: PlaybackState) => Value,
): Value {
  return useSyncExternalStore(playback.subscribe, () => selectValue(playback.getState()));
}
