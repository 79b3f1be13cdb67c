import type { ComponentType } from 'react';

import type { CameraFacing } from '@/lib/history/types';
import type { PoseFrame } from '@/lib/pose/types';

import type { Unsubscribe } from './subscription';

export type CameraPermission = 'undetermined' | 'granted' | 'denied';

export type CameraPreviewProps = {
  facing: CameraFacing;
  /** False turns the camera off. */
  isActive: boolean;
  /** The system took the camera away, for example for a call. */
  onInterrupted: () => void;
  onError: (error: Error) => void;
};

export type Camera = {
  /**
   * Fills its parent with the picture scaled to cover it, mirrored for the front camera. While it
   * is mounted and active, `PoseSource` emits frames and `ClipRecorder` can record.
   */
  Preview: ComponentType<CameraPreviewProps>;
  getPermission(): CameraPermission;
  requestPermission(): Promise<CameraPermission>;
  getAvailableFacings(): Promise<CameraFacing[]>;
  openSystemSettings(): Promise<void>;
};

export type PoseSource = {
  /** Loads the pose model once. After a rejection, the next call tries again. */
  loadModel(): Promise<void>;
  /** `PoseFrame.timeMs` is on the timeline of `Clock.getMonotonicMs`. */
  subscribe(listener: (frame: PoseFrame) => void): Unsubscribe;
};
