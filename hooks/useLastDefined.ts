import { useState } from 'react';

/**
 * Returns `value`, or its last defined value once it is undefined, so that a screen keeps showing
 * a removed record while it closes. `value` must be referentially stable between changes.
 */
export function useLastDefined<Value>(value: Value | undefined): Value | undefined {
  const [lastValue, setLastValue] = useState(value);
  if (value !== undefined && value !== lastValue) setLastValue(value);
  return value ?? lastValue;
}
