import { useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';

import type { CounterEvent, CounterView } from '@/lib/counting/types';
import { useServices } from '@/services/ServicesContext';

import { type CounterRunner, createCounterRunner } from './counterRunner';

export function useCounter(): CounterRunner {
  const { poseSource, clock } = useServices();
  const [counter] = useState(() => createCounterRunner(poseSource, clock));
  useEffect(() => counter.connect(), [counter]);
  return counter;
}

/** Renders again only when the selected value changes, which is why it must be a primitive. */
export function useCounterValue<Value extends string | number | boolean | null>(
  counter: CounterRunner,
  selectValue: (view: CounterView) => Value,
): Value {
  return useSyncExternalStore(counter.subscribeToView, () => selectValue(counter.getView()));
}

/** Calls `listener` synchronously with the frame that caused the event, before any render. */
export function useCounterEvents(
  counter: CounterRunner,
  listener: (event: CounterEvent) => void,
): void {
  const handleEvent = useEffectEvent(listener);
  useEffect(() => counter.subscribeToEvents((event) => handleEvent(event)), [counter]);
}

/** Calls `listener` synchronously whenever the selected value changes, without a render. */
export function useCounterChange<Value extends string | number | boolean | null>(
  counter: CounterRunner,
  selectValue: (view: CounterView) => Value,
  listener: (value: Value) => void,
): void {
  const selectLatestValue = useEffectEvent(selectValue);
  const handleChange = useEffectEvent(listener);
  useEffect(() => {
    let previousValue = selectLatestValue(counter.getView());
    return counter.subscribeToView((view) => {
      const value = selectLatestValue(view);
      if (value === previousValue) return;
      previousValue = value;
      handleChange(value);
    });
  }, [counter]);
}
