import { createContext, runInContext } from 'node:vm';

/** What the Worklets Babel plugin attaches to a function with the 'worklet' directive. */
type Worklet = { name: string; __initData: { code: string }; __closure: Record<string, unknown> };

/**
 * Rebuilds `worklet` as a worklet runtime does: from its serialised code and a copy of its closure,
 * in a context without the app's globals. Throws when the closure reaches a function that is not a
 * worklet, other than `runtimeFunctions`, or a variable that was captured before its definition.
 */
export function copyToWorkletRuntime<Value>(worklet: Value, runtimeFunctions: unknown[]): Value {
  const context = createContext({ performance });

  function copyValue(value: unknown, valuePath: string): unknown {
    if (value === undefined) throw new Error(`${valuePath} is captured before it is defined.`);
    if (runtimeFunctions.includes(value)) return value;
    if (typeof value === 'function') {
      if (!('__initData' in value)) throw new Error(`${valuePath} is not a worklet.`);
      const { __initData, __closure } = value as unknown as Worklet;
      const binding = { __closure: copyValue(__closure, valuePath), _recur: undefined };
      binding._recur = runInContext(`(${__initData.code})`, context).bind(binding);
      return binding._recur;
    }
    if (typeof value !== 'object' || value === null || ArrayBuffer.isView(value)) return value;
    if (Array.isArray(value)) {
      return value.map((item, index) => copyValue(item, `${valuePath}[${index}]`));
    }
    return Object.fromEntries(
      Object.entries(value).map(([key, item]) => [key, copyValue(item, `${valuePath} > ${key}`)]),
    );
  }

  return copyValue(worklet, 'worklet') as Value;
}
