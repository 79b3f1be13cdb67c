import { ARM_SHAPES } from '@/test/support/poseSequences';

import { armCounter } from './counterDriver';

const { chambered, extended } = ARM_SHAPES;
const HIDDEN = { confidence: 0.3 };

test.each([
  [167, 'armed', 'good'],
  [233, 'trackingLost', 'interrupted'],
  [2900, 'trackingLost', 'interrupted'],
  [3100, 'trackingLost', 'lost'],
])(
  'after %i ms without a person, the status is %s and tracking is %s',
  (durationMs, status, trackingQuality) => {
    const { counter, person } = armCounter();
    counter.dispatchFrames(person.leaveView(durationMs));
    expect(counter.getView()).toMatchObject({ status, trackingQuality });
  },
);

test('loses tracking when frames stop', () => {
  const { counter, person } = armCounter();
  counter.dispatch({ type: 'timer', timeMs: person.getTimeMs() + 250 });
  expect(counter.getView().status).toBe('trackingLost');
});

test('keeps tracking when every frame arrives 300 ms late', () => {
  const { counter, person } = armCounter();
  const statuses = person.hold(1000).map((frame) => {
    counter.dispatch({ type: 'timer', timeMs: frame.timeMs + 300 });
    const { status } = counter.getView();
    counter.dispatchFrames([frame]);
    return status;
  });
  expect(statuses.slice(1)).not.toContain('trackingLost');
});

test('counts a punch whose frames were only delayed', () => {
  const { counter, person } = armCounter();
  const frames = person.punch('R');
  counter.dispatch({ type: 'timer', timeMs: person.getTimeMs() });
  counter.dispatchFrames(frames.slice(3));
  expect(counter.getSides()).toBe('R');
});

test('ignores duplicate and out-of-order frames', () => {
  const { counter, person } = armCounter();
  const rightFrames = person.punch('R');
  const leftFrames = person.punch('L');
  counter.dispatchFrames(rightFrames, leftFrames, rightFrames, leftFrames, person.hold(400));
  expect(counter.getSides()).toBe('RL');
});

test('does not count a wrist whose confidence is under 0.5', () => {
  const { counter, person } = armCounter();
  counter.dispatchFrames(person.moveArms(chambered, { ...extended, ...HIDDEN }, 500, 1));
  expect(counter.getView()).toMatchObject({ status: 'trackingLost', cameraCount: 0 });
});

test('exempts a hidden chambered wrist while the other arm is out', () => {
  const { counter, person } = armCounter();
  counter.dispatchFrames(person.moveArms({ ...chambered, ...HIDDEN }, extended, 1000, 130));
  expect(counter.getView()).toMatchObject({ status: 'counting', cameraCount: 1 });
});

test('loses tracking when a wrist is hidden and neither arm is out', () => {
  const { counter, person } = armCounter();
  counter.dispatchFrames(person.moveArms({ ...chambered, ...HIDDEN }, chambered, 600, 130));
  expect(counter.getView().status).toBe('trackingLost');
});

test('does not count a punch that was thrown in a gap', () => {
  const { counter, person } = armCounter();
  person.punch('R');
  counter.dispatchFrames(person.hold(400));
  expect(counter.getView()).toMatchObject({ cameraCount: 0, extendedSide: 'R' });
});

test('counts on from the fist that is out after a gap', () => {
  const { counter, person } = armCounter();
  person.punch('R');
  counter.dispatchFrames(person.hold(400), person.punchAlternately(2));
  expect(counter.getSides()).toBe('LR');
});

test('does not count a jump to another person whose other fist is out', () => {
  const { counter, person } = armCounter();
  person.relocate({ position: { x: 300, y: 240 } });
  counter.dispatchFrames(person.moveArms(chambered, extended, 1000, 1));
  expect(counter.getSides()).toBe('');
});

test('does not count arm movements right in front of the phone', () => {
  const { counter, person } = armCounter();
  person.relocate({ scale: 0.6 });
  counter.dispatchFrames(person.hold(500), person.punchAlternately(4));
  expect(counter.getView()).toMatchObject({ status: 'trackingLost', cameraCount: 0 });
});
