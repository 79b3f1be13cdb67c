import { createCounterState, reduceCounter } from '@/lib/counting/counterReducer';
import { getCounterView } from '@/lib/counting/counterView';
import { ARM_SHAPES, createPoseSequence } from '@/test/support/poseSequences';

import { armCounter, startCounter } from './counterDriver';

const { chambered, extended } = ARM_SHAPES;

test('ignores frames before start', () => {
  const frame = createPoseSequence().holdZeroPose()[0];
  const { state } = reduceCounter(createCounterState(), { type: 'frame', frame });
  expect(getCounterView(state).status).toBe('idle');
});

test('arms once, with the left fist out', () => {
  const { counter } = armCounter();
  expect(counter.events).toEqual([{ type: 'armed', timeMs: expect.any(Number) }]);
  expect(counter.getView()).toMatchObject({ status: 'armed', extendedSide: 'L' });
});

test('reports the elapsed fraction of the 1 s hold', () => {
  const { counter, person } = startCounter({ framesPerSecond: 10 });
  person.holdZeroPose();
  counter.dispatchFrames(person.hold(1000));
  expect(counter.getView()).toMatchObject({
    status: 'calibrating',
    checklist: { holdProgress: 0.9 },
  });
});

test('restarts the hold when the user leaves the zero pose', () => {
  const { counter, person } = startCounter();
  counter.dispatchFrames(person.holdZeroPose(900), person.stand(600), person.holdZeroPose(900));
  expect(counter.getView().status).toBe('calibrating');
});

test('keeps the hold through one frame without a person', () => {
  const { counter, person } = startCounter();
  counter.dispatchFrames(person.holdZeroPose(800), person.leaveView(33), person.hold(600));
  expect(counter.getView().status).toBe('armed');
});

test('restarts the hold after a change of camera', () => {
  const { counter, person } = startCounter();
  counter.dispatchFrames(person.holdZeroPose(900));
  counter.dispatch({ type: 'start' });
  counter.dispatchFrames(person.hold(600));
  expect(counter.getView().status).toBe('calibrating');
});

test.each([
  ['the mirrored pose', chambered, extended],
  ['both fists out', extended, extended],
  ['a rising block', ARM_SHAPES.risingBlock, chambered],
  ['a middle block', ARM_SHAPES.middleBlock, chambered],
  ['a downward block', ARM_SHAPES.downwardBlock, chambered],
  ['a hand at the brow', ARM_SHAPES.atBrow, chambered],
  ['an arm held sideways', ARM_SHAPES.sideways, chambered],
  ['a hanging right arm', extended, ARM_SHAPES.hanging],
  ['a hidden left wrist', { ...extended, confidence: 0.3 }, chambered],
])('does not arm on %s', (_, left, right) => {
  const { counter, person } = startCounter();
  counter.dispatchFrames(person.moveArms(left, right, 2000));
  expect(counter.getView().status).toBe('calibrating');
});

test('arms when the model places both wrists too far back', () => {
  const { counter, person } = startCounter();
  counter.dispatchFrames(
    person.moveArms({ ...extended, reach: 0.5 }, { ...chambered, reach: -0.6 }, 1500),
  );
  expect(counter.getView().status).toBe('armed');
});

test('arms when the model underestimates the depth of the left wrist', () => {
  const { counter, person } = startCounter();
  counter.dispatchFrames(person.moveArms({ ...extended, reach: 0.8 }, chambered, 1500));
  expect(counter.getView().status).toBe('armed');
});

test('arms when the body hides the chambered wrist', () => {
  const { counter, person } = startCounter();
  counter.dispatchFrames(person.moveArms(extended, { ...chambered, confidence: 0.2 }, 1500));
  expect(counter.getView().status).toBe('armed');
});

test.each([
  [0.11, 'tooFar'],
  [0.31, 'tooClose'],
])('does not arm with shoulders at %f of the frame width', (scale, distance) => {
  const { counter } = armCounter({ scale });
  expect(counter.getView()).toMatchObject({ status: 'calibrating', checklist: { distance } });
});

test('completes the checklist for a person who stands in view', () => {
  const { counter, person } = startCounter();
  counter.dispatchFrames(person.stand());
  expect(counter.getView().checklist).toEqual({
    areShouldersVisible: true,
    areWristsVisible: true,
    distance: 'ok',
    holdProgress: 0,
  });
});

test('clears the checklist when frames stop', () => {
  const { counter, person } = startCounter();
  counter.dispatchFrames(person.stand());
  counter.dispatch({ type: 'timer', timeMs: person.getTimeMs() + 300 });
  expect(counter.getView().checklist).toMatchObject({
    areShouldersVisible: false,
    distance: 'unknown',
  });
});
