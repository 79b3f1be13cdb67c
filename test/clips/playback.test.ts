import * as fc from 'fast-check';

import { createSyncedPlayback } from '@/lib/clips/syncedPlayback';

import { FakeVideoPlayer } from '../support/fakeVideoPlayer';

const LONG_CLIP = { durationMs: 5000, firstPunchOffsetMs: 2000 };
const SHORT_CLIP = { durationMs: 3000, firstPunchOffsetMs: 1200 };

const SEEK_WAIT_MS = 150;

const advanceTime = (durationMs) => jest.advanceTimersByTime(durationMs);

/** `fileDurationsMs` are the files' true durations. The players load within 20 ms. */
function createPlayback(
  clips = [LONG_CLIP, SHORT_CLIP],
  fileDurationsMs = clips.map(({ durationMs }) => durationMs),
) {
  FakeVideoPlayer.getDuration = (uri) => fileDurationsMs[Number(uri)] / 1000;
  const players = clips.map((_clip, index) => new FakeVideoPlayer(String(index)));
  const playback = createSyncedPlayback(
    clips.map((clip, index) => ({ clip, player: players[index] })),
    () => performance.now(),
  );
  const disconnect = playback.connect();
  const getTimesMs = () => players.map((player) => Math.round(player.currentTime * 1000));
  /** How far the left clip is ahead, measured from each clip's first punch. */
  const getLeadMs = () => {
    const [left, right] = getTimesMs().map((time, index) => time - clips[index].firstPunchOffsetMs);
    return left - right;
  };
  return { ...playback, players, disconnect, getTimesMs, getLeadMs };
}

function loadPlayback(...args) {
  const playback = createPlayback(...args);
  advanceTime(20);
  return playback;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the clips start aligned on their first punches', () => {
  expect(loadPlayback().getTimesMs()).toEqual([800, 0]);
});

test('a clip without a punch aligns both on their first frames', () => {
  const playback = loadPlayback([LONG_CLIP, { durationMs: 8000, firstPunchOffsetMs: null }]);
  expect(playback.getTimesMs()).toEqual([0, 0]);
});

test('a pause while the players load prevents the start', () => {
  const playback = createPlayback();
  playback.pause();
  advanceTime(1000);
  expect(playback.getTimesMs()).toEqual([800, 0]);
});

test('the shorter clip holds its last frame while the other plays on', () => {
  const playback = loadPlayback();
  advanceTime(3500);
  expect(playback.players.map(({ playing }) => playing)).toEqual([true, false]);
  expect(playback.getTimesMs()[1]).toBeGreaterThanOrEqual(2970);
});

test('playback ends although a file is shorter than its record says', () => {
  const playback = loadPlayback([LONG_CLIP, SHORT_CLIP], [4000, 2500]);
  advanceTime(3500);
  expect(playback.getState().isPlaying).toBe(false);
});

test('Play at the end starts from the beginning', () => {
  const playback = loadPlayback();
  advanceTime(5000);
  playback.play();
  expect(playback.getTimesMs()).toEqual([800, 0]);
});

test('half speed advances both clips by half the time', () => {
  const playback = loadPlayback();
  playback.setSpeed(0.5);
  advanceTime(SEEK_WAIT_MS + 1000);
  expect(playback.getTimesMs()).toEqual([1300, 500]);
});

test('a change of speed while paused starts no player', () => {
  const playback = loadPlayback();
  playback.pause();
  playback.setSpeed(0.5);
  advanceTime(500);
  expect(playback.players.map(({ playing }) => playing)).toEqual([false, false]);
});

test('the players are paused during a scrub and continue after it', () => {
  const playback = loadPlayback();
  playback.setScrubbing(true);
  playback.seek(0);
  advanceTime(500);
  playback.setScrubbing(false);
  advanceTime(530);
  expect(playback.getTimesMs()).toEqual([2500, 1700]);
});

test('after a seek during playback, both players wait before they resume', () => {
  const playback = loadPlayback();
  advanceTime(500);
  playback.seek(0);
  advanceTime(SEEK_WAIT_MS - 1);
  expect(playback.getTimesMs()).toEqual([2000, 1200]);
});

test('an offset moves only its own clip', () => {
  const playback = loadPlayback();
  playback.seek(0);
  playback.changeOffset(1, 300);
  expect(playback.getTimesMs()).toEqual([2000, 900]);
});

test('an offset is limited to 1 s either way', () => {
  const playback = loadPlayback();
  playback.changeOffset(0, -1100);
  playback.changeOffset(1, 1100);
  expect(playback.getState().offsetsMs).toEqual([-1000, 1000]);
});

test('a player waits for the other, which has stalled', () => {
  const playback = loadPlayback();
  playback.players[1].clockSkew = 0;
  advanceTime(2000);
  expect(playback.getLeadMs()).toBeLessThan(200);
});

test('a player that jumps 400 ms ahead is synchronised again within a second', () => {
  const playback = loadPlayback();
  advanceTime(300);
  playback.players[0].currentTime += 0.4;
  advanceTime(1000);
  expect(Math.abs(playback.getLeadMs())).toBeLessThanOrEqual(15);
});

test('disconnecting leaves no timer', () => {
  loadPlayback().disconnect();
  expect(jest.getTimerCount()).toBe(0);
});

describe('for any clips, offsets and speed, with a player clock that is off by up to 10%', () => {
  const clipArbitrary = fc
    .tuple(fc.integer({ min: 0, max: 4000 }), fc.integer({ min: 50, max: 4000 }))
    .map(([leadInMs, restMs]) => ({ durationMs: leadInMs + restMs, firstPunchOffsetMs: leadInMs }));
  const offsetArbitrary = fc.integer({ min: -10, max: 10 }).map((stepCount) => stepCount * 100);
  const inputArbitrary = fc.record({
    clips: fc.tuple(clipArbitrary, clipArbitrary),
    offsetsMs: fc.tuple(offsetArbitrary, offsetArbitrary),
    speed: fc.constantFrom(1, 0.5),
    skewPercent: fc.integer({ min: 90, max: 110 }),
  });

  function startPlayback({ clips, offsetsMs, speed, skewPercent }) {
    const playback = loadPlayback(clips);
    playback.players[0].clockSkew = skewPercent / 100;
    offsetsMs.forEach((offsetMs, index) => playback.changeOffset(index, offsetMs));
    playback.setSpeed(speed);
    playback.restart();
    return playback;
  }

  test('the drift stays under 50 ms while both play', () => {
    const property = fc.property(inputArbitrary, (input) => {
      const playback = startPlayback(input);
      const expectedLeadMs = input.offsetsMs[1] - input.offsetsMs[0];
      let maxDriftMs = 0;
      while (playback.getState().isPlaying) {
        advanceTime(30);
        if (!playback.players.every(({ playing }) => playing)) continue;
        maxDriftMs = Math.max(maxDriftMs, Math.abs(playback.getLeadMs() - expectedLeadMs));
      }
      expect(maxDriftMs).toBeLessThan(50);
    });
    fc.assert(property, { seed: 7 });
  });

  test('playback ends with both clips on their last frames', () => {
    const property = fc.property(inputArbitrary, (input) => {
      const playback = startPlayback(input);
      advanceTime(30_000);
      expect(playback.getState().isPlaying).toBe(false);
      playback.getTimesMs().forEach((timeMs, index) => {
        expect(input.clips[index].durationMs - timeMs).toBeLessThanOrEqual(34);
      });
    });
    fc.assert(property, { seed: 8 });
  });
});
