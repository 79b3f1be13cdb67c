import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';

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
      loadPools();
      await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
    },
    play(name) {
      try {
        loadPools()[name]();
      } catch (error) {
        // iOS refuses the audio session during a call. Counting continues without sound.
        console.warn(`Sound "${name}" did not play.`, error);
      }
    },
  };
}
