import { requireNativeModule, type NativeModule } from 'expo';

import type { WatchBridge } from '@/lib/watch/types';

type WearLinkEvents = {
  onMessage(event: { text: string }): void;
  onLinkChange(event: { isLinked: boolean }): void;
};

/** Implemented in modules/wear-link. */
declare class WearLinkModule extends NativeModule<WearLinkEvents> {
  send(text: string): void;
}

export function createWearOsBridge(): WatchBridge {
  const wearLink = requireNativeModule<WearLinkModule>('WearLink');
  return {
    subscribeToMessages(listener) {
      const subscription = wearLink.addListener('onMessage', ({ text }) => listener(text));
      return () => subscription.remove();
    },
    subscribeToLink(listener) {
      const subscription = wearLink.addListener('onLinkChange', ({ isLinked }) =>
        listener(isLinked),
      );
      return () => subscription.remove();
    },
    send: (text) => wearLink.send(text),
  };
}
