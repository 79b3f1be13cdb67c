import type { CounterStatus, CounterView } from '@/lib/counting/types';

export type SessionStage = 'setup' | 'live' | 'paused' | 'ended';

const STAGES: Record<CounterStatus, SessionStage> = {
  idle: 'setup',
  calibrating: 'setup',
  armed: 'live',
  counting: 'live',
  trackingLost: 'live',
  paused: 'paused',
  ended: 'ended',
};

export function selectStage(view: CounterView): SessionStage {
  return STAGES[view.status];
}

export function selectTotalCount(view: CounterView): number {
  return view.cameraCount + view.bridgedCount;
}

/** True when a tracking gap has outlasted what the watch may bridge. Leaving for a rest is not one. */
export function selectIsOutOfView(view: CounterView): boolean {
  return selectStage(view) === 'live' && view.trackingQuality === 'lost' && !view.isResting;
}
