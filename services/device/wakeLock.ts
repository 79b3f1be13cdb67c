import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { WakeLock } from '../system';

/** Android rejects while the app has no activity, and then there is no screen to keep on. */
function ignoreMissingActivity(): void {}

export function createWakeLock(): WakeLock {
  let lockCount = 0;
  return {
    acquire() {
      // The screen stays on while any tag is active, so overlapping holders need a tag each.
      const tag = `wake-lock-${++lockCount}`;
      activateKeepAwakeAsync(tag).catch(ignoreMissingActivity);
      return () => {
        deactivateKeepAwake(tag).catch(ignoreMissingActivity);
      };
    },
  };
}
