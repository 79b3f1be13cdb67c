import {
  type AudioPlayer,
  createAudioPlayer,
  setAudioModeAsync,
  setIsAudioActiveAsync,
} from 'expo-audio';

import type { SoundName, SoundPlayer } from '../feedback';

/** Rewinding is asynchronous, so ticks rotate through players that are already rewound. */
const TICK_PLAYER_COUNT = 4;

function createRewindingPlayer(assetId: number): AudioPlayer {
  // Without keepAudioSessionActive, the end of each tick deactivates the iOS audio session.
  const player = createAudioPlayer(assetId, { keepAudioSessionActive: true });
  player.addListener('playbackStatusUpdate', ({ didJustFinish }) => {
    if (!didJustFinish) return;
    // On Android, a finished player that is not paused plays again after a seek.
    player.pause();
    void player.seekTo(0, 0, 0);
  });
  return player;
}

/** Preloads `playerCount` players and returns the function that plays the next one. */
function createPlayerPool(assetId: number, playerCount = 1): () => void {
  const players = Array.from({ length: playerCount }, () => createRewindingPlayer(assetId));
  let playCount = 0;
  return () => players[playCount++ % playerCount]?.play();
}

/** iOS refuses the audio session during a call. Counting continues without sound. */
function reportAudioError(error: unknown): void {
  console.warn('Audio playback is unavailable.', error);
}

export function createSoundPlayer(): SoundPlayer {
  let pools: Record<SoundName, () => void> | undefined;

  function loadPools(): Record<SoundName, () => void> {
    pools ??= {
      tick: createPlayerPool(require('@/assets/sounds/tick.wav'), TICK_PLAYER_COUNT),
      armed: createPlayerPool(require('@/assets/sounds/armed.wav')),
      trackingLost: createPlayerPool(require('@/assets/sounds/tracking-lost.wav')),
      celebration: createPlayerPool(require('@/assets/sounds/celebration.wav')),
    };
    return pools;
  }

  return {
    async prepare() {
      try {
        loadPools();
        await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
        // iOS announces a call only to an active audio session; see modules/call-observer.
        await setIsAudioActiveAsync(true);
      } catch (error) {
        reportAudioError(error);
      }
    },
    play(name) {
      try {
        loadPools()[name]();
      } catch (error) {
        reportAudioError(error);
      }
    },
  };
}
