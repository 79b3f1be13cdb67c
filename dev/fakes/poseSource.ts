import { createEmitter } from '@/lib/createEmitter';
import type { PoseFrame } from '@/lib/pose/types';
import type { PoseSource } from '@/services/camera';

type FakePoseSource = PoseSource & { emitFrame(frame: PoseFrame): void };

export function createFakePoseSource(
  loadModel: PoseSource['loadModel'] = async () => {},
): FakePoseSource {
  const emitter = createEmitter<PoseFrame>();
  return { loadModel, subscribe: emitter.subscribe, emitFrame: emitter.emit };
}
