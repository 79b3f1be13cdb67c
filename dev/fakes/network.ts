import { createEmitter } from '@/lib/createEmitter';
import type { Network } from '@/services/system';

type FakeNetwork = Network & { setOnline(isOnline: boolean): void };

export function createFakeNetwork(): FakeNetwork {
  const emitter = createEmitter<boolean>();
  let isOnline = true;
  return {
    isOnline: async () => isOnline,
    subscribe: emitter.subscribe,
    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      emitter.emit(isOnline);
    },
  };
}
