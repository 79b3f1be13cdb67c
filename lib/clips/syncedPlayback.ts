import { clampValue } from '@/lib/clampValue';
import { createEmitter } from '@/lib/createEmitter';
import type { Clip } from '@/lib/history/types';

import { advancePosition, getRateFactors } from './driftCorrection';
import { createTimeline, getVideoTimeMs, MAX_OFFSET_MS, type Timeline } from './timeline';

const SYNC_INTERVAL_MS = 30;
/** expo-video does not report the end of a seek, and a player that resumed first would run ahead. */
const SEEK_WAIT_MS = 150;

/** The part of expo-video's `VideoPlayer` that playback needs. Times are in seconds. */
export type Player = {
  readonly status: string;
  readonly duration: number;
  currentTime: number;
  playbackRate: number;
  play(): void;
  pause(): void;
  addListener(
    eventName: 'statusChange',
    listener: (event: { status: string }) => void,
  ): { remove(): void };
};

export type Track = { player: Player; clip: Pick<Clip, 'durationMs' | 'firstPunchOffsetMs'> };

export type PlaybackState = {
  isLoaded: boolean;
  /** The index of a track whose player reported an error. */
  failedTrackIndex: number | null;
  /** What the user asked for. The players are paused while they load and during a scrub. */
  isPlaying: boolean;
  isScrubbing: boolean;
  speed: number;
  offsetsMs: number[];
  timeline: Timeline;
  positionMs: number;
};

export type SyncedPlayback = {
  /** Drives the players until the returned function is called. */
  connect(): () => void;
  getState(): PlaybackState;
  subscribe(listener: () => void): () => void;
  play(): void;
  pause(): void;
  restart(): void;
  seek(positionMs: number): void;
  setScrubbing(isScrubbing: boolean): void;
  setSpeed(speed: number): void;
  changeOffset(trackIndex: number, changeMs: number): void;
};

/** Plays `tracks` on one timeline, starting as soon as all of them have loaded. */
export function createSyncedPlayback(
  tracks: Track[],
  getMonotonicMs: () => number,
): SyncedPlayback {
  const emitter = createEmitter();
  /** The rate that each player was last given; 0 is paused. */
  const appliedRates = tracks.map(() => 0);
  const loadedDurationsMs: (number | null)[] = tracks.map(() => null);
  let timer: ReturnType<typeof setInterval> | undefined;
  let lastSyncMs = 0;
  let lastSeekMs = 0;

  const initialOffsetsMs = tracks.map(() => 0);
  const initialTimeline = getTimeline(initialOffsetsMs);
  let state: PlaybackState = {
    isLoaded: false,
    failedTrackIndex: null,
    isPlaying: true,
    isScrubbing: false,
    speed: 1,
    offsetsMs: initialOffsetsMs,
    timeline: initialTimeline,
    positionMs: initialTimeline.startMs,
  };

  /** A clip's record holds only an estimate of the duration, which the loaded file replaces. */
  function getTimeline(offsetsMs: number[]): Timeline {
    return createTimeline(
      tracks.map(({ clip }, index) => ({
        durationMs: loadedDurationsMs[index] || clip.durationMs,
        firstPunchOffsetMs: clip.firstPunchOffsetMs,
        offsetMs: offsetsMs[index]!,
      })),
    );
  }

  function applyRate(rate: number, trackIndex: number): void {
    const { player } = tracks[trackIndex]!;
    const previousRate = appliedRates[trackIndex];
    if (rate === previousRate) return;
    appliedRates[trackIndex] = rate;
    if (rate === 0) return player.pause();
    // On iOS, setting a rate starts playback, so a paused player is never given one.
    player.playbackRate = rate;
    if (previousRate === 0) player.play();
  }

  function pausePlayers(): void {
    tracks.forEach((_track, index) => applyRate(0, index));
  }

  function synchronizePlayers(): void {
    const { timeline, speed } = state;
    const nowMs = getMonotonicMs();
    const advanceMs = (nowMs - lastSyncMs) * speed;
    lastSyncMs = nowMs;
    if (nowMs - lastSeekMs < SEEK_WAIT_MS) return;
    const videoTimesMs = tracks.map(({ player }) => player.currentTime * 1000);
    const positionMs = advancePosition(timeline, videoTimesMs, state.positionMs, advanceMs);
    getRateFactors(timeline, videoTimesMs, positionMs).forEach((factor, index) =>
      applyRate(factor * speed, index),
    );
    updateState({ positionMs, isPlaying: positionMs < timeline.endMs });
  }

  function stopTimer(): void {
    clearInterval(timer);
    timer = undefined;
  }

  function updateState(changes: Partial<PlaybackState>): void {
    state = { ...state, ...changes };
    if (!state.isLoaded || !state.isPlaying || state.isScrubbing) {
      stopTimer();
      pausePlayers();
    } else if (timer === undefined) {
      lastSyncMs = getMonotonicMs();
      timer = setInterval(synchronizePlayers, SYNC_INTERVAL_MS);
    }
    emitter.emit();
  }

  function seekPlayers(requestedMs: number): void {
    const { timeline, isLoaded } = state;
    if (!isLoaded) return;
    const positionMs = clampValue(requestedMs, timeline.startMs, timeline.endMs);
    pausePlayers();
    lastSeekMs = getMonotonicMs();
    tracks.forEach(({ player }, index) => {
      player.currentTime = getVideoTimeMs(timeline.tracks[index]!, positionMs) / 1000;
    });
    updateState({ positionMs });
  }

  function restartPlayback(): void {
    seekPlayers(state.timeline.startMs);
  }

  function handleStatus(status: string, trackIndex: number): void {
    if (status === 'error') updateState({ failedTrackIndex: trackIndex, isPlaying: false });
    if (status !== 'readyToPlay' || state.isLoaded) return;
    loadedDurationsMs[trackIndex] = tracks[trackIndex]!.player.duration * 1000;
    if (loadedDurationsMs.includes(null)) return;
    updateState({ isLoaded: true, timeline: getTimeline(state.offsetsMs) });
    restartPlayback();
  }

  return {
    connect() {
      const subscriptions = tracks.map(({ player }, index) =>
        player.addListener('statusChange', ({ status }) => handleStatus(status, index)),
      );
      tracks.forEach(({ player }, index) => handleStatus(player.status, index));
      // The players may already be released when this runs, so it must not call them.
      return () => {
        stopTimer();
        subscriptions.forEach((subscription) => subscription.remove());
      };
    },
    getState: () => state,
    subscribe: emitter.subscribe,
    play() {
      if (state.positionMs >= state.timeline.endMs) restartPlayback();
      updateState({ isPlaying: true });
    },
    pause() {
      if (timer !== undefined) synchronizePlayers();
      updateState({ isPlaying: false });
      // The players stop at slightly different times; this puts them on matching frames.
      seekPlayers(state.positionMs);
    },
    restart: restartPlayback,
    seek: seekPlayers,
    setScrubbing: (isScrubbing) => updateState({ isScrubbing }),
    setSpeed: (speed) => updateState({ speed }),
    changeOffset(trackIndex, changeMs) {
      const offsetsMs = state.offsetsMs.map((offsetMs, index) =>
        index === trackIndex
          ? clampValue(offsetMs + changeMs, -MAX_OFFSET_MS, MAX_OFFSET_MS)
          : offsetMs,
      );
      updateState({ offsetsMs, timeline: getTimeline(offsetsMs) });
      seekPlayers(state.positionMs);
    },
  };
}
