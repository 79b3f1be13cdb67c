import * as fc from 'fast-check';

import { createFakeWatchBridge } from '@/dev/fakes/watchBridge';
import { createCounterState, reduceCounter } from '@/lib/counting/counterReducer';
import { getCounterView } from '@/lib/counting/counterView';
import type { Side } from '@/lib/pose/types';
import { createWatchLink } from '@/lib/watch/watchLink';

import { createPoseSequence } from '../support/poseSequences';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** A linked watch and a counter at two camera punches, so that the right fist is next. */
function startSession({ isAssistEnabled = true, clockOffsetMs = 0, wrist = 'L' as Side } = {}) {
  const person = createPoseSequence({ framesPerSecond: 50 });
  const clock = { getMonotonicMs: person.getTimeMs };
  const watch = createFakeWatchBridge({ clock, isLinked: true, clockOffsetMs, wrist });
  const link = createWatchLink({ bridge: watch, clock, saveSession: jest.fn() });
  let state = createCounterState();
  const dispatchAction = (action) => (state = reduceCounter(state, action).state);
  const showFrames = (frames) =>
    frames.forEach((frame) => dispatchAction({ type: 'frame', frame }));

  link.start();
  link.subscribeToPunches((punch) => dispatchAction({ type: 'watchPunch', ...punch }));
  link.publishSessionState({ status: 'active', count: 0, isAssistEnabled });
  dispatchAction({ type: 'start' });
  showFrames([...person.holdZeroPose(), ...person.punchAlternately(2)]);

  /** The user is out of view for `intervalMs` before each punch. Returns the watch's messages. */
  function punchOutOfView(sides, intervalMs = 400) {
    return [...sides].map((side) => {
      showFrames(person.leaveView(intervalMs));
      return watch.createAssistMessage(side);
    });
  }

  return {
    person,
    watch,
    showFrames,
    punchOutOfView,
    deliverMessages: (messages) => messages.forEach(watch.emitMessage),
    getView: () => getCounterView(state),
  };
}

test.each<Side>(['L', 'R'])('a watch on wrist %s bridges both arms in a tracking gap', (wrist) => {
  const { punchOutOfView, deliverMessages, getView } = startSession({ wrist });

  deliverMessages(punchOutOfView('RLR'));

  expect(getView()).toMatchObject({ cameraCount: 2, bridgedCount: 3 });
});

test('duplicate messages count once', () => {
  const { punchOutOfView, deliverMessages, getView } = startSession();
  const [first, second] = punchOutOfView('RL');

  deliverMessages([first, first, second, first, second]);

  expect(getView().bridgedCount).toBe(2);
});

test('reordered messages all count', () => {
  const { punchOutOfView, deliverMessages, getView } = startSession();
  const [first, second, third] = punchOutOfView('RLR');

  deliverMessages([second, third, first]);

  expect(getView().bridgedCount).toBe(3);
});

test('after a lost message, counting continues with the next punch that alternates', () => {
  const { punchOutOfView, deliverMessages, getView } = startSession();
  const [first, , third, fourth, fifth] = punchOutOfView('RLRLR');

  deliverMessages([first, third, fourth, fifth]);

  expect(getView().bridgedCount).toBe(3);
});

test('any order and repetition of the messages gives the same count', () => {
  const indices = [0, 1, 2, 3, 4, 5];
  const deliveryOrders = fc.shuffledSubarray([...indices, ...indices], { minLength: 12 });
  fc.assert(
    fc.property(deliveryOrders, (order) => {
      const { punchOutOfView, deliverMessages, getView } = startSession();
      const messages = punchOutOfView('RLRLRL');

      deliverMessages(order.map((index) => messages[index]));

      expect(getView().bridgedCount).toBe(6);
    }),
    { seed: 1, numRuns: 30 },
  );
});

test.each([300_000, -300_000])('a watch clock that is off by %i ms bridges a gap', (offsetMs) => {
  const { punchOutOfView, deliverMessages, getView } = startSession({ clockOffsetMs: offsetMs });

  deliverMessages(punchOutOfView('RL'));

  expect(getView().bridgedCount).toBe(2);
});

test('a late message for a punch that the camera counted adds nothing', () => {
  const { person, watch, showFrames, deliverMessages, getView } = startSession();
  const message = watch.createAssistMessage('R', person.getTimeMs() + 100);
  showFrames([...person.punch('R'), ...person.leaveView(600)]);

  deliverMessages([message]);

  expect(getView()).toMatchObject({ cameraCount: 3, bridgedCount: 0 });
});

test('a message that arrives after the gap has closed still counts', () => {
  const { person, showFrames, punchOutOfView, deliverMessages, getView } = startSession();
  const messages = punchOutOfView('RL');
  showFrames([...person.leaveView(400), ...person.hold(500)]);

  deliverMessages(messages);

  expect(getView()).toMatchObject({ cameraCount: 2, bridgedCount: 2 });
});

test('a punch 2.9 s into a gap counts', () => {
  const { punchOutOfView, deliverMessages, getView } = startSession();

  deliverMessages(punchOutOfView('R', 2_900));

  expect(getView()).toMatchObject({ bridgedCount: 1, trackingQuality: 'interrupted' });
});

test('a punch 3.1 s into a gap does not count', () => {
  const { punchOutOfView, deliverMessages, getView } = startSession();

  deliverMessages(punchOutOfView('R', 3_100));

  expect(getView()).toMatchObject({ bridgedCount: 0, trackingQuality: 'lost' });
});

test('with assistance off, a gap is not filled', () => {
  const { punchOutOfView, deliverMessages, getView } = startSession({ isAssistEnabled: false });

  deliverMessages(punchOutOfView('RL'));

  expect(getView().bridgedCount).toBe(0);
});
