import { AppState } from 'react-native';
// On Android this package resolves to a stub that loads no native code and lacks these exports.
import { getReachability, sendMessage, watchEvents } from 'react-native-watch-connectivity';
import type { WatchPayload } from 'react-native-watch-connectivity';

import type { WatchBridge } from '@/lib/watch/types';

/** WatchConnectivity carries dictionaries. PhoneLink.swift uses the same key. */
const TEXT_KEY = 'text';

export function createAppleWatchBridge(): WatchBridge {
  return {
    subscribeToMessages(listener) {
      function deliverPayload(payload: WatchPayload): void {
        const text = payload[TEXT_KEY];
        if (typeof text === 'string') listener(text);
      }
      const unsubscribeFromMessages = watchEvents.on('message', deliverPayload);
      // The first call also carries the transfers that arrived before this subscription.
      const unsubscribeFromTransfers = watchEvents.on('user-info', (payloads) =>
        payloads.forEach(deliverPayload),
      );
      return () => {
        unsubscribeFromMessages();
        unsubscribeFromTransfers();
      };
    },

    subscribeToLink(listener) {
      let isSubscribed = true;
      async function reportReachability(): Promise<void> {
        const isReachable = await getReachability();
        if (isSubscribed) listener(isReachable);
      }
      const unsubscribeFromReachability = watchEvents.on('reachability', listener);
      // The library reports neither the end of activation nor a change while the app is suspended.
      const unsubscribeFromMessages = watchEvents.on('message', reportReachability);
      const appStateSubscription = AppState.addEventListener('change', reportReachability);
      void reportReachability();
      return () => {
        isSubscribed = false;
        unsubscribeFromReachability();
        unsubscribeFromMessages();
        appStateSubscription.remove();
      };
    },

    send(text) {
      // The protocol tolerates loss, so the error for an unreachable watch needs no handling.
      sendMessage({ [TEXT_KEY]: text }, undefined, () => undefined);
    },
  };
}
