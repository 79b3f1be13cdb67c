import { createAudioPlayer, setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';

import { createSoundPlayer } from '@/services/device/soundPlayer';

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(),
  setIsAudioActiveAsync: jest.fn(),
}));
jest.mock('@/assets/sounds/tick.wav', () => 'tick');
jest.mock('@/assets/sounds/armed.wav', () => 'armed');
jest.mock('@/assets/sounds/tracking-lost.wav', () => 'trackingLost');
jest.mock('@/assets/sounds/celebration.wav', () => 'celebration');

let audibleSounds;
let playersInProgress;

/** Like ExoPlayer: silent at the end of the file, and playing again after a seek unless paused. */
function createNativePlayer(source) {
  let isAtStart = true;
  let isPaused = true;
  let statusListener;

  function updatePlayback() {
    if (isPaused || !isAtStart) return;
    isAtStart = false;
    audibleSounds.push(source);
    playersInProgress.push(() => statusListener({ didJustFinish: true }));
  }

  return {
    addListener: (_, listener) => (statusListener = listener),
    pause: () => (isPaused = true),
    play() {
      isPaused = false;
      updatePlayback();
    },
    seekTo() {
      isAtStart = true;
      updatePlayback();
    },
  };
}

function finishPlayback() {
  playersInProgress.splice(0).forEach((reportFinished) => reportFinished());
}

function playTicks(soundPlayer, tickCount) {
  for (let index = 0; index < tickCount; index++) {
    soundPlayer.play('tick');
    finishPlayback();
  }
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  createAudioPlayer.mockImplementation(createNativePlayer);
  audibleSounds = [];
  playersInProgress = [];
});

test.each(['tick', 'armed', 'trackingLost', 'celebration'])('%s plays its own file', (name) => {
  createSoundPlayer().play(name);

  expect(audibleSounds).toEqual([name]);
});

test('5,000 ticks are heard 5,000 times', () => {
  playTicks(createSoundPlayer(), 5000);

  expect(audibleSounds).toHaveLength(5000);
});

test('5,000 ticks and a second session create no further player', async () => {
  const soundPlayer = createSoundPlayer();
  await soundPlayer.prepare();
  const playerCount = createAudioPlayer.mock.calls.length;

  playTicks(soundPlayer, 5000);
  await soundPlayer.prepare();

  expect(createAudioPlayer).toHaveBeenCalledTimes(playerCount);
});

test('a tick is heard while the previous one is still playing', () => {
  const soundPlayer = createSoundPlayer();

  soundPlayer.play('tick');
  soundPlayer.play('tick');

  expect(audibleSounds).toEqual(['tick', 'tick']);
});

test('sounds play in silent mode and mix with music', async () => {
  await createSoundPlayer().prepare();

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
  });
});

test('a refused audio session does not fail the preparation', async () => {
  setIsAudioActiveAsync.mockRejectedValue(new Error('Session activation failed'));

  await expect(createSoundPlayer().prepare()).resolves.toBeUndefined();
});

test('a player that throws does not interrupt the caller', () => {
  createAudioPlayer.mockImplementation((source) => ({
    ...createNativePlayer(source),
    play() {
      throw new Error('Session activation failed');
    },
  }));

  expect(() => createSoundPlayer().play('tick')).not.toThrow();
});
