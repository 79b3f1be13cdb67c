import { createCounterState, reduceCounter } from '@/lib/counting/counterReducer';
import { getCounterView } from '@/lib/counting/counterView';
import type { CounterAction, CounterEvent } from '@/lib/counting/types';
import type { PoseFrame } from '@/lib/pose/types';
import { createPoseSequence, type PoseSequenceOptions } from '@/test/support/poseSequences';

/** A counter that is calibrating, and the person in front of it. */
export function startCounter(options?: PoseSequenceOptions) {
  let state = createCounterState();
  const events: CounterEvent[] = [];

  function dispatch(action: CounterAction) {
    const transition = reduceCounter(state, action);
    state = transition.state;
    events.push(...transition.events);
  }

  const getPunches = () => events.filter((event) => event.type === 'punch');
  const counter = {
    events,
    dispatch,
    getPunches,
    dispatchFrames: (...sequences: PoseFrame[][]) =>
      sequences.flat().forEach((frame) => dispatch({ type: 'frame', frame })),
    getView: () => getCounterView(state),
    /** The counted sides in order, such as `'RLR'`. */
    getSides: () =>
      getPunches()
        .map((punch) => punch.side)
        .join(''),
  };
  dispatch({ type: 'start' });
  return { counter, person: createPoseSequence(options) };
}

/** A counter that the person has just armed with the zero pose. */
export function armCounter(options?: PoseSequenceOptions) {
  const { counter, person } = startCounter(options);
  counter.dispatchFrames(person.holdZeroPose());
  return { counter, person };
}
