import { ARM_SHAPES } from '@/test/support/poseSequences';

import { armCounter } from './counterDriver';

const FIVE_MINUTES_MS = 5 * 60 * 1000;

describe('a rest', () => {
  test('begins when the arms are lowered', () => {
    const { counter, person } = armCounter();
    counter.dispatchFrames(person.punch('R'), person.rest());
    expect(counter.getView()).toMatchObject({ isResting: true, extendedSide: null });
  });

  test('begins when neither fist has been out for 3 s', () => {
    const { counter, person } = armCounter();
    counter.dispatchFrames(person.moveArms(ARM_SHAPES.chambered, ARM_SHAPES.chambered, 3500));
    expect(counter.getView().isResting).toBe(true);
  });

  test('begins when only one fist has been seen for 10 s', () => {
    const { counter, person } = armCounter();
    counter.dispatchFrames(...Array.from({ length: 20 }, () => person.punch('R')));
    expect(counter.getView()).toMatchObject({ isResting: true, cameraCount: 1 });
  });

  test('with one fist held out ends with a count of the other fist', () => {
    const { counter, person } = armCounter();
    counter.dispatchFrames(person.hold(11_000), person.punch('R'));
    expect(counter.getView()).toMatchObject({ isResting: false, cameraCount: 1 });
  });

  test('stops the active clock', () => {
    const { counter, person } = armCounter();
    counter.dispatchFrames(person.punch('R'), person.rest());
    const { activeDurationMs } = counter.getView();
    counter.dispatchFrames(person.hold(5000));
    expect(counter.getView().activeDurationMs).toBe(activeDurationMs);
  });

  test('ends without a count when a fist is put out', () => {
    const { counter, person } = armCounter();
    counter.dispatchFrames(person.punch('R'), person.rest(), person.raiseFist('L'));
    expect(counter.getView()).toMatchObject({ isResting: false, cameraCount: 1 });
  });

  test('lets the next punch be on the side of the last count', () => {
    const { counter, person } = armCounter();
    counter.dispatchFrames(
      person.punch('R'),
      person.rest(),
      person.raiseFist('L'),
      person.punch('R'),
    );
    expect(counter.getSides()).toBe('RR');
  });
});

describe('the active clock', () => {
  test('stamps each punch with the time since arming', () => {
    const { counter, person } = armCounter();
    counter.dispatchFrames(person.punchAlternately(2));
    const punch = counter.getPunches()[1];
    expect(punch.activeTimeMs).toBeCloseTo(punch.timeMs - counter.events[0].timeMs);
  });

  test('runs for only the first 3 s of a gap', () => {
    const { counter, person } = armCounter();
    const { activeDurationMs } = counter.getView();
    counter.dispatch({ type: 'timer', timeMs: person.getTimeMs() + 60_000 });
    expect(counter.getView().activeDurationMs - activeDurationMs).toBeCloseTo(3000);
  });
});

describe('a pause', () => {
  function pauseAfterOnePunch() {
    const { counter, person } = armCounter();
    counter.dispatchFrames(person.punch('R'));
    counter.dispatch({ type: 'pause', timeMs: person.getTimeMs() });
    return { counter, person };
  }

  test('counts nothing', () => {
    const { counter, person } = pauseAfterOnePunch();
    counter.dispatchFrames(person.punchAlternately(4));
    expect(counter.getView()).toMatchObject({ status: 'paused', cameraCount: 1 });
  });

  test('and the walk back from the phone are not active time', () => {
    const { counter, person } = pauseAfterOnePunch();
    const { activeDurationMs } = counter.getView();
    person.stand();
    person.skipTime(60_000);
    counter.dispatch({ type: 'resume', timeMs: person.getTimeMs() });
    counter.dispatchFrames(person.leaveView(2000), person.stand());
    expect(counter.getView().activeDurationMs).toBe(activeDurationMs);
  });

  test('resumes from the fist that is out, wherever the user stands', () => {
    const { counter, person } = pauseAfterOnePunch();
    person.relocate({ position: { x: 120, y: 280 }, scale: 0.25 });
    counter.dispatch({ type: 'resume', timeMs: person.getTimeMs() });
    counter.dispatchFrames(person.raiseFist('L'), person.punchAlternately(2));
    expect(counter.getSides()).toBe('RRL');
  });

  test('can end the session with its count', () => {
    const { counter, person } = pauseAfterOnePunch();
    counter.dispatch({ type: 'end', timeMs: person.getTimeMs() });
    expect(counter.getView()).toMatchObject({ status: 'ended', cameraCount: 1 });
  });
});

describe('the idle timeout', () => {
  function waitAfterPunch(durationMs: number) {
    const { counter, person } = armCounter();
    counter.dispatchFrames(person.hold(2000), person.punch('R'));
    const timeMs = counter.getPunches()[0].timeMs + durationMs;
    counter.dispatch({ type: 'timer', timeMs });
    return { counter, timeMs };
  }

  test('pauses five minutes after the last count', () => {
    const { counter, timeMs } = waitAfterPunch(FIVE_MINUTES_MS + 1);
    expect(counter.events.at(-1)).toEqual({ type: 'idleTimeout', timeMs });
    expect(counter.getView().status).toBe('paused');
  });

  test('does not pause earlier', () => {
    expect(waitAfterPunch(FIVE_MINUTES_MS - 1).counter.getView().status).not.toBe('paused');
  });

  test('starts again on resume', () => {
    const { counter, timeMs } = waitAfterPunch(FIVE_MINUTES_MS + 1);
    counter.dispatch({ type: 'resume', timeMs });
    counter.dispatch({ type: 'timer', timeMs: timeMs + 100 });
    expect(counter.getView().status).toBe('counting');
  });
});

test('an ended session counts nothing', () => {
  const { counter, person } = armCounter();
  counter.dispatch({ type: 'end', timeMs: person.getTimeMs() });
  counter.dispatchFrames(person.punchAlternately(2));
  expect(counter.getView()).toMatchObject({ status: 'ended', cameraCount: 0 });
});
