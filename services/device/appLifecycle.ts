import { AppState } from 'react-native';

import type { AppLifecycle } from '../system';

/**
 * Only 'active' is the foreground: iOS reports 'inactive' under a full-screen call, the app
 * switcher and Control Centre. Android's 'blur' event is not used, because the app's own dialogs
 * raise it and a call banner does not.
 */
export const appLifecycle: AppLifecycle = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      listener(state === 'active');
    });
    return () => subscription.remove();
  },
};
