import { createEmitter } from '@/lib/createEmitter';
import type { AppLifecycle } from '@/services/system';

type FakeAppLifecycle = AppLifecycle & { setForeground(isForeground: boolean): void };

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const emitter = createEmitter<boolean>();
  return { subscribe: emitter.subscribe, setForeground: emitter.emit };
}
