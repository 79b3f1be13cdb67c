import { type NativeModule, requireNativeModule } from 'expo';

import type { Unsubscribe } from '../subscription';

/** Implemented in modules/call-observer. */
type CallObserverModule = InstanceType<typeof NativeModule<{ onCallStarted: () => void }>>;

const callObserver = requireNativeModule<CallObserverModule>('CallObserver');

/** Reports a call that shows as a banner, which changes neither `AppState` nor the camera. */
export function subscribeToCalls(listener: () => void): Unsubscribe {
  const subscription = callObserver.addListener('onCallStarted', () => listener());
  return () => subscription.remove();
}
