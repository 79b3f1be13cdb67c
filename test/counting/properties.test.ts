import * as fc from 'fast-check';

import type { PoseFrame } from '@/lib/pose/types';
import { ARM_SHAPES } from '@/test/support/poseSequences';

import { armCounter, startCounter } from './counterDriver';

const SETTINGS = { seed: 1, numRuns: 40 };

const sideArbitrary = fc.constantFrom('L' as const, 'R' as const);
const shapeArbitrary = fc.constantFrom(...Object.values(ARM_SHAPES));
const durationArbitrary = fc.integer({ min: 30, max: 700 });

const punchStepArbitrary = fc.record({
  type: fc.constant('punch' as const),
  side: sideArbitrary,
  durationMs: durationArbitrary,
});
const anyStepArbitrary = fc.oneof(
  { weight: 6, arbitrary: punchStepArbitrary },
  fc.record({
    type: fc.constant('move' as const),
    left: shapeArbitrary,
    right: shapeArbitrary,
    durationMs: durationArbitrary,
  }),
  fc.record({
    type: fc.constantFrom(...(['leaveView', 'skipTime', 'holdZeroPose'] as const)),
    durationMs: durationArbitrary,
  }),
  fc.record({ type: fc.constantFrom('pause' as const, 'resume' as const) }),
);
type Step = typeof anyStepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
const stepsArbitrary = fc.array(anyStepArbitrary, { minLength: 10, maxLength: 30 });

/** Performs `steps`, and returns each frame with the view before it and the punches that it counted. */
function performSteps({ counter, person }: ReturnType<typeof startCounter>, steps: Step[]) {
  const createFrames = (step: Step): PoseFrame[] => {
    switch (step.type) {
      case 'punch':
        return person.punch(step.side, step.durationMs);
      case 'move':
        return person.moveArms(step.left, step.right, step.durationMs);
      case 'leaveView':
      case 'holdZeroPose':
        return person[step.type](step.durationMs);
      case 'skipTime':
        person.skipTime(step.durationMs);
        return [];
      default:
        counter.dispatch({ type: step.type, timeMs: person.getTimeMs() });
        return [];
    }
  };
  return steps.flatMap((step) =>
    createFrames(step).map((frame) => {
      const view = counter.getView();
      const eventCount = counter.events.length;
      counter.dispatchFrames([frame]);
      const punches = counter.events.slice(eventCount).filter((event) => event.type === 'punch');
      return { frame, view, punches };
    }),
  );
}

test('counts start on the right and alternate, for any order of punches', () => {
  const property = fc.property(
    fc.array(punchStepArbitrary, { minLength: 5, maxLength: 20 }),
    (steps) => {
      const session = armCounter();
      performSteps(session, steps);
      expect(session.counter.getSides()).toMatch(/^(RL)*R?$/);
    },
  );
  fc.assert(property, SETTINGS);
});

test('every count is opposite the fist that was out, so resynchronisation never counts', () => {
  const property = fc.property(stepsArbitrary, (steps) => {
    for (const { view, punches } of performSteps(armCounter(), steps)) {
      if (punches.length > 0) expect(view.extendedSide).toBe(punches[0].side === 'R' ? 'L' : 'R');
    }
  });
  fc.assert(property, SETTINGS);
});

test('no two counts from either source are closer than 150 ms', () => {
  const watchPunchArbitrary = fc.record({ side: sideArbitrary, delayMs: fc.nat(1000) });
  const entriesArbitrary = fc.array(fc.tuple(anyStepArbitrary, watchPunchArbitrary), {
    minLength: 10,
    maxLength: 30,
  });
  const property = fc.property(entriesArbitrary, (entries) => {
    const { counter, person } = armCounter();
    for (const [step, { side, delayMs }] of entries) {
      performSteps({ counter, person }, [step]);
      counter.dispatch({ type: 'watchPunch', side, timeMs: person.getTimeMs() - delayMs });
    }
    const timesMs = counter
      .getPunches()
      .map((punch) => punch.timeMs)
      .sort((a, b) => a - b);
    const intervalsMs = timesMs.slice(1).map((timeMs, index) => timeMs - timesMs[index]);
    expect(Math.min(...intervalsMs)).toBeGreaterThan(150 - 1e-6);
  });
  fc.assert(property, SETTINGS);
});

test('nothing counts before arming', () => {
  const property = fc.property(stepsArbitrary, (steps) => {
    const results = performSteps(startCounter(), steps);
    const beforeArming = results.filter(({ view }) => view.status === 'calibrating');
    expect(beforeArming.flatMap(({ punches }) => punches)).toEqual([]);
  });
  fc.assert(property, SETTINGS);
});

test('nothing counts while paused or in a gap', () => {
  const property = fc.property(stepsArbitrary, (steps) => {
    const untracked = performSteps(armCounter(), steps).filter(
      ({ frame, view }) =>
        !frame.pose || view.status === 'paused' || view.status === 'trackingLost',
    );
    expect(untracked.flatMap(({ punches }) => punches)).toEqual([]);
  });
  fc.assert(property, SETTINGS);
});

test('position, scale, frame rate and start time do not change the count', () => {
  const optionsArbitrary = fc.record({
    position: fc.record({
      x: fc.integer({ min: 60, max: 300 }),
      y: fc.integer({ min: 100, max: 400 }),
    }),
    scale: fc.integer({ min: 125, max: 295 }).map((thousandths) => thousandths / 1000),
    framesPerSecond: fc.integer({ min: 12, max: 60 }),
    startMs: fc.nat(),
  });
  const property = fc.property(
    optionsArbitrary,
    fc.integer({ min: 200, max: 800 }),
    (options, intervalMs) => {
      const { counter, person } = armCounter(options);
      counter.dispatchFrames(person.punchAlternately(8, intervalMs), person.rest());
      expect(counter.getSides()).toBe('RLRLRLRL');
    },
  );
  fc.assert(property, SETTINGS);
});

test('NaN and missing landmarks never throw, and counting goes on after them', () => {
  const corruptionArbitrary = fc.record({
    side: fc.constantFrom('left', 'right'),
    joint: fc.constantFrom('shoulder', 'elbow', 'wrist', 'hip'),
    landmark: fc.constantFrom(
      undefined,
      { x: NaN },
      { y: Infinity },
      { depth: NaN },
      { confidence: NaN },
    ),
  });
  const property = fc.property(corruptionArbitrary, ({ side, joint, landmark }) => {
    const corruptFrame = (frame: PoseFrame) => {
      const landmarks = frame.pose![side];
      const corrupted = { ...landmarks, [joint]: landmark && { ...landmarks[joint], ...landmark } };
      return { ...frame, pose: { ...frame.pose!, [side]: corrupted } };
    };
    const { counter, person } = startCounter();
    counter.dispatchFrames(person.holdZeroPose(500).map(corruptFrame), person.holdZeroPose());
    counter.dispatchFrames(
      person.hold(300).map(corruptFrame),
      person.hold(100),
      person.punchAlternately(2),
    );
    expect(counter.getSides()).toBe('RL');
  });
  fc.assert(property, SETTINGS);
});

test('a timestamp of NaN is ignored', () => {
  const { counter, person } = armCounter();
  counter.dispatchFrames([{ ...person.hold(33)[0], timeMs: NaN }]);
  counter.dispatch({ type: 'timer', timeMs: NaN });
  counter.dispatchFrames(person.punch('R'));
  expect(counter.getPunches()[0].activeTimeMs).toBeGreaterThan(0);
});
