import { createCounterState, reduceCounter } from '@/lib/counting/counterReducer';
import { getCounterView } from '@/lib/counting/counterView';
import type { CounterAction, CounterEvent, CounterView } from '@/lib/counting/types';
import { createEmitter } from '@/lib/createEmitter';
import type { PoseSource } from '@/services/camera';
import type { Unsubscribe } from '@/services/subscription';
import type { Clock } from '@/services/system';

const TIMER_INTERVAL_MS = 100;

/** Holds the counter's state outside React and Redux, so that a frame costs no render. */
export type CounterRunner = {
  /** Feeds frames and the timer to the counter until the returned function is called. */
  connect(): () => void;
  dispatch(action: CounterAction): void;
  /** Dispatches the action of that type with the current time. */
  sendCommand(type: 'pause' | 'resume' | 'end'): void;
  getView(): CounterView;
  /** Called after every action, and after that action's events. */
  subscribeToView(listener: (view: CounterView) => void): Unsubscribe;
  subscribeToEvents(listener: (event: CounterEvent) => void): Unsubscribe;
};

export function createCounterRunner(poseSource: PoseSource, clock: Clock): CounterRunner {
  const viewEmitter = createEmitter<CounterView>();
  const eventEmitter = createEmitter<CounterEvent>();
  let state = createCounterState();
  let view = getCounterView(state);

  function dispatch(action: CounterAction): void {
    const result = reduceCounter(state, action);
    state = result.state;
    view = getCounterView(state);
    result.events.forEach(eventEmitter.emit);
    viewEmitter.emit(view);
  }

  function connect(): () => void {
    let lastTimerMs = clock.getMonotonicMs();
    let hasSkippedLastTimer = false;
    const timer = setInterval(() => {
      const timeMs = clock.getMonotonicMs();
      // A late timer means that this thread was busy. Frames captured meanwhile are still queued,
      // and they must be counted before the time is read as a tracking gap.
      const isLate = timeMs - lastTimerMs > 1.5 * TIMER_INTERVAL_MS;
      lastTimerMs = timeMs;
      hasSkippedLastTimer = isLate && !hasSkippedLastTimer;
      if (!hasSkippedLastTimer) dispatch({ type: 'timer', timeMs });
    }, TIMER_INTERVAL_MS);
    const unsubscribe = poseSource.subscribe((frame) => dispatch({ type: 'frame', frame }));

    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }

  return {
    connect,
    dispatch,
    sendCommand: (type) => dispatch({ type, timeMs: clock.getMonotonicMs() }),
    getView: () => view,
    subscribeToView: viewEmitter.subscribe,
    subscribeToEvents: eventEmitter.subscribe,
  };
}
