import type { ColorName } from '@/constants/theme';
import type { CounterView } from '@/lib/counting/types';

export type TrackingState = 'tracking' | 'resting' | 'searching' | 'bridging' | 'lost';

export const TRACKING_COLORS: Record<TrackingState, ColorName> = {
  tracking: 'signalGreen',
  resting: 'signalAmber',
  searching: 'signalAmber',
  bridging: 'signalAmber',
  lost: 'signalRed',
};

export function getTrackingState(view: CounterView, isWatchAssisting: boolean): TrackingState {
  if (view.trackingQuality === 'lost') return 'lost';
  if (view.isResting) return 'resting';
  if (view.trackingQuality === 'good') return 'tracking';
  return isWatchAssisting ? 'bridging' : 'searching';
}
