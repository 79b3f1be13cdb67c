import type { Side } from '@/lib/pose/types';
import { ARM_SHAPES } from '@/test/support/poseSequences';

import { armCounter } from './counterDriver';

/** The left fist is out, and `sendWatchPunch` takes times relative to the last valid frame. */
function armWithWatch() {
  const { counter, person } = armCounter();
  const startMs = person.getTimeMs();
  const sendWatchPunch = (side: Side, offsetMs: number) =>
    counter.dispatch({ type: 'watchPunch', side, timeMs: startMs + offsetMs });
  return { counter, person, sendWatchPunch };
}

test('counts alternating watch punches in a gap as bridged', () => {
  const { counter, person, sendWatchPunch } = armWithWatch();
  counter.dispatchFrames(person.leaveView(1000));
  sendWatchPunch('R', 400);
  sendWatchPunch('L', 800);
  expect(counter.getPunches()).toMatchObject([
    { side: 'R', source: 'watch', total: 1 },
    { side: 'L', source: 'watch', total: 2 },
  ]);
  expect(counter.getView()).toMatchObject({ cameraCount: 0, bridgedCount: 2 });
});

test.each([
  [2900, 1],
  [3100, 0],
])('a watch punch %i ms into a gap adds %i', (offsetMs, expectedCount) => {
  const { counter, person, sendWatchPunch } = armWithWatch();
  counter.dispatchFrames(person.leaveView(4000));
  sendWatchPunch('R', offsetMs);
  expect(counter.getView().bridgedCount).toBe(expectedCount);
});

test('ignores a watch punch while the camera tracks', () => {
  const { counter, person, sendWatchPunch } = armWithWatch();
  sendWatchPunch('R', 100);
  counter.dispatchFrames(person.hold(500), person.leaveView(500));
  expect(counter.getSides()).toBe('');
});

test('ignores a watch punch of the fist that is already out', () => {
  const { counter, person, sendWatchPunch } = armWithWatch();
  counter.dispatchFrames(person.leaveView(1000));
  sendWatchPunch('L', 400);
  expect(counter.getSides()).toBe('');
});

test('ignores a watch punch within 150 ms of another count', () => {
  const { counter, person, sendWatchPunch } = armWithWatch();
  counter.dispatchFrames(person.leaveView(1000));
  sendWatchPunch('R', 400);
  sendWatchPunch('L', 540);
  expect(counter.getSides()).toBe('R');
});

test('counts a duplicate once', () => {
  const { counter, person, sendWatchPunch } = armWithWatch();
  counter.dispatchFrames(person.leaveView(1000));
  sendWatchPunch('R', 400);
  sendWatchPunch('R', 400);
  expect(counter.getSides()).toBe('R');
});

test('counts watch punches that arrive out of order', () => {
  const { counter, person, sendWatchPunch } = armWithWatch();
  counter.dispatchFrames(person.leaveView(1000));
  sendWatchPunch('L', 800);
  sendWatchPunch('R', 400);
  expect(counter.getSides()).toBe('RL');
});

test('counts an early watch punch once the gap is declared', () => {
  const { counter, person, sendWatchPunch } = armWithWatch();
  sendWatchPunch('R', 100);
  counter.dispatchFrames(person.leaveView(167));
  expect(counter.getSides()).toBe('');
  counter.dispatchFrames(person.leaveView(100));
  expect(counter.getSides()).toBe('R');
});

test('counts a late watch punch after tracking has returned', () => {
  const { counter, person, sendWatchPunch } = armWithWatch();
  person.punch('R');
  counter.dispatchFrames(person.hold(200), person.punch('L'));
  sendWatchPunch('R', 100);
  counter.dispatchFrames(person.hold(400));
  expect(counter.getView()).toMatchObject({ cameraCount: 1, bridgedCount: 1, extendedSide: 'L' });
});

test('ignores a late watch punch that the camera counted as the gap began', () => {
  const { counter, person, sendWatchPunch } = armWithWatch();
  counter.dispatchFrames(person.punch('R', 133), person.leaveView(1000));
  sendWatchPunch('R', 160);
  expect(counter.getPunches()).toMatchObject([{ source: 'camera' }]);
});

test('ignores a late watch punch that the camera counted as the gap ended', () => {
  const { counter, person, sendWatchPunch } = armWithWatch();
  counter.dispatchFrames(person.leaveView(1000), person.hold(100), person.punch('R'));
  sendWatchPunch('R', 1000);
  expect(counter.getPunches()).toMatchObject([{ source: 'camera' }]);
});

test('does not count a bridged punch again when the camera sees it land', () => {
  const { counter, person, sendWatchPunch } = armWithWatch();
  counter.dispatchFrames(person.leaveView(1000));
  sendWatchPunch('R', 1000);
  counter.dispatchFrames(person.hold(100), person.punchAlternately(2));
  expect(counter.getPunches()).toMatchObject([
    { side: 'R', source: 'watch' },
    { side: 'L', source: 'camera' },
  ]);
});

test('does not count a bridged punch again when its delayed frames arrive', () => {
  const { counter, person, sendWatchPunch } = armWithWatch();
  const delayedFrames = [...person.hold(300), ...person.punch('R')];
  counter.dispatch({ type: 'timer', timeMs: person.getTimeMs() });
  sendWatchPunch('R', 400);
  counter.dispatchFrames(delayedFrames, person.hold(400));
  expect(counter.getSides()).toBe('R');
});

test('does not bridge a gap that begins in a rest', () => {
  const { counter, person, sendWatchPunch } = armWithWatch();
  counter.dispatchFrames(person.rest(1500), person.leaveView(1000));
  sendWatchPunch('R', 2000);
  expect(counter.getSides()).toBe('');
});

test('does not bridge while paused', () => {
  const { counter, person, sendWatchPunch } = armWithWatch();
  counter.dispatchFrames(person.leaveView(1000));
  counter.dispatch({ type: 'pause', timeMs: person.getTimeMs() });
  sendWatchPunch('R', 400);
  expect(counter.getSides()).toBe('');
});

test('continues the alternation in a second gap that follows before a fist is out', () => {
  const { counter, person, sendWatchPunch } = armWithWatch();
  const { chambered } = ARM_SHAPES;
  counter.dispatchFrames(person.leaveView(500));
  sendWatchPunch('R', 300);
  counter.dispatchFrames(person.moveArms(chambered, chambered, 100, 1), person.leaveView(500));
  sendWatchPunch('L', 900);
  expect(counter.getSides()).toBe('RL');
});
