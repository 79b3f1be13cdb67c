import { createCounterState, reduceCounter } from '@/lib/counting/counterReducer';
import type { PoseFrame, Side } from '@/lib/pose/types';

export type CountedPunch = { timeMs: number; side: Side };
export type CountResult = { armedAtMs: number | null; punches: CountedPunch[] };

/** Runs `frames` through the app's state machine, from calibration on. */
export function countPunches(frames: PoseFrame[]): CountResult {
  const result: CountResult = { armedAtMs: null, punches: [] };
  let { state } = reduceCounter(createCounterState(), { type: 'start' });
  for (const frame of frames) {
    const transition = reduceCounter(state, { type: 'frame', frame });
    state = transition.state;
    for (const event of transition.events) {
      if (event.type === 'armed') result.armedAtMs = event.timeMs;
      if (event.type === 'punch') result.punches.push({ timeMs: event.timeMs, side: event.side });
    }
  }
  return result;
}

export function formatSeconds(timeMs: number): string {
  return `${(timeMs / 1000).toFixed(2)} s`;
}

export function formatPunch({ timeMs, side }: CountedPunch): string {
  return `${side === 'L' ? 'left' : 'right'} at ${formatSeconds(timeMs)}`;
}
