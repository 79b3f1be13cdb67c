import { ARM_SHAPES } from '@/test/support/poseSequences';

import { armCounter, startCounter } from './counterDriver';

const { atBrow, chambered, curled, extended, hanging, sideways } = ARM_SHAPES;

test('counts alternating punches with a running total', () => {
  const { counter, person } = armCounter();
  counter.dispatchFrames(person.punchAlternately(3));
  expect(counter.getPunches()).toMatchObject([
    { side: 'R', total: 1, source: 'camera' },
    { side: 'L', total: 2, source: 'camera' },
    { side: 'R', total: 3, source: 'camera' },
  ]);
});

test('moves from armed to counting at the first punch', () => {
  const { counter, person } = armCounter();
  counter.dispatchFrames(person.punch('R'));
  expect(counter.getView()).toMatchObject({
    status: 'counting',
    cameraCount: 1,
    extendedSide: 'R',
  });
});

test('ignores a left punch before the first right one', () => {
  const { counter, person } = armCounter();
  counter.dispatchFrames(person.punch('L'), person.punch('R'));
  expect(counter.getSides()).toBe('R');
});

test('ignores a repeat of the same side', () => {
  const { counter, person } = armCounter();
  counter.dispatchFrames(person.punch('R'), person.punch('R'), person.punch('L'));
  expect(counter.getSides()).toBe('RL');
});

test('defers a punch seen 133 ms after the last one to the 150 ms interval', () => {
  const { counter, person } = armCounter({ framesPerSecond: 15 });
  counter.dispatchFrames(
    person.moveArms(chambered, extended, 133, 1),
    person.moveArms(extended, chambered, 400, 1),
  );
  const [first, second] = counter.getPunches();
  expect(second.timeMs - first.timeMs).toBeCloseTo(150);
});

test('ignores one frame with swapped arms straight after a punch', () => {
  const { counter, person } = armCounter();
  counter.dispatchFrames(
    person.moveArms(chambered, extended, 67, 1),
    person.moveArms(extended, chambered, 33, 1),
    person.moveArms(chambered, extended, 400, 1),
  );
  expect(counter.getSides()).toBe('R');
});

test('counts punches at face height after a zero pose at chest height', () => {
  const { counter, person } = armCounter();
  const faceHeightArm = { ...extended, wristHeight: 0.45, elbowHeight: 0.05 };
  counter.dispatchFrames(
    person.moveArms(chambered, faceHeightArm, 300, 130),
    person.moveArms(faceHeightArm, chambered, 300, 130),
  );
  expect(counter.getSides()).toBe('RL');
});

test('follows punches that shrink with fatigue', () => {
  const { counter, person } = armCounter();
  for (let pairIndex = 1; pairIndex <= 20; pairIndex++) {
    const fatigue = pairIndex / 20;
    const fatiguedArm = {
      ...extended,
      wristHeight: -0.06 - 0.44 * fatigue,
      elbowHeight: -0.08 - 0.3 * fatigue,
      reach: 1.35 - 0.7 * fatigue,
    };
    counter.dispatchFrames(
      person.moveArms(chambered, fatiguedArm, 400, 130),
      person.moveArms(fatiguedArm, chambered, 400, 130),
    );
  }
  expect(counter.getView().cameraCount).toBe(40);
});

test('follows a chamber that sinks during a long session', () => {
  const { counter, person } = armCounter();
  for (let pairIndex = 1; pairIndex <= 20; pairIndex++) {
    const chamber = { ...chambered, wristHeight: chambered.wristHeight - 0.015 * pairIndex };
    counter.dispatchFrames(
      person.moveArms(chamber, extended, 700, 130),
      person.moveArms(extended, chamber, 700, 130),
    );
  }
  expect(counter.getView()).toMatchObject({ cameraCount: 40, isResting: false });
});

test('counts low punches after the user turns slightly to one side', () => {
  const { counter, person } = startCounter();
  const lowArm = { ...extended, wristHeight: -0.3, wristOffset: 0.22, elbowHeight: -0.38 };
  const turnedArm = { ...lowArm, wristOffset: 0.38 };
  counter.dispatchFrames(
    person.moveArms(lowArm, chambered, 1500),
    person.moveArms(chambered, turnedArm, 400, 130),
    person.moveArms(lowArm, chambered, 400, 130),
  );
  expect(counter.getSides()).toBe('RL');
});

test('keeps counting after the user steps nearer', () => {
  const { counter, person } = armCounter({ scale: 0.15 });
  for (let stepIndex = 1; stepIndex <= 10; stepIndex++) {
    person.relocate({ scale: 0.15 + stepIndex * 0.01 });
    counter.dispatchFrames(person.punchAlternately(1));
  }
  expect(counter.getView().cameraCount).toBe(10);
});

test.each([
  ['a brow wipe', hanging, atBrow],
  ['a biceps curl', hanging, curled],
  ['a middle block', chambered, ARM_SHAPES.middleBlock],
  ['an arm swung sideways', chambered, sideways],
  [
    'a fist that is out while the other guards the chin',
    { ...curled, wristHeight: -0.15 },
    extended,
  ],
  [
    'a fist that is out while the other arm stretches sideways',
    { ...sideways, wristHeight: -0.5, elbowHeight: -0.3 },
    extended,
  ],
  ['a push with both arms', extended, extended],
  [
    'a left arm that drops while the right stays chambered',
    { ...hanging, wristHeight: -0.8 },
    chambered,
  ],
])('does not count %s', (_, left, right) => {
  const { counter, person } = armCounter();
  counter.dispatchFrames(person.moveArms(left, right, 1000, 500), person.stand());
  expect(counter.getSides()).toBe('');
});
