import {
  type CameraPreviewOutput,
  type CameraSession,
  type CameraSessionConnection,
  VisionCamera,
} from 'react-native-vision-camera';

import type { CameraPreviewProps } from '@/services/camera';

import { subscribeToCalls } from '../callObserver';
import { CAMERA_POSITIONS } from './cameraAccess';
import type { CameraOutputs } from './cameraOutputs';
import type { CameraClipRecorder } from './clipRecorder';
import type { CameraPoseSource } from './poseSource';

const FRAME_RATE = 30;

type CameraRequest = Omit<CameraPreviewProps, 'isActive'> & { previewOutput: CameraPreviewOutput };

/** Turns the camera on and returns the function that turns it off. */
export type OpenCamera = (request: CameraRequest) => () => void;

/** VisionCamera's `<Camera>` has one mirror mode for all outputs; a connection has one for each. */
function createConnection(
  { frameOutput, videoOutput }: CameraOutputs,
  { facing, previewOutput }: CameraRequest,
): CameraSessionConnection {
  return {
    input: CAMERA_POSITIONS[facing],
    outputs: [
      { output: previewOutput, mirrorMode: 'auto' },
      { output: frameOutput, mirrorMode: 'off' },
      { output: videoOutput, mirrorMode: 'off' },
    ],
    constraints: [
      { fps: FRAME_RATE },
      // Stabilisation crops each output differently and delays frames.
      { videoStabilizationMode: 'off' },
      { previewStabilizationMode: 'off' },
      // iOS feeds every output from one format. A bias for the preview would raise it past 720p.
      { resolutionBias: videoOutput },
      { resolutionBias: frameOutput },
    ],
  };
}

/** Upright follows the interface. A phone that is tilted or lies flat does not turn the picture. */
function alignOutputsWithInterface({ frameOutput, videoOutput }: CameraOutputs): void {
  const orientation = VisionCamera.createOrientationManager('interface').currentOrientation ?? 'up';
  frameOutput.outputOrientation = orientation;
  videoOutput.outputOrientation = orientation;
}

async function releaseSession(session: CameraSession): Promise<void> {
  try {
    await session.stop();
    // On iOS, an output can join the next session only after it has left this one.
    await session.configure([]);
  } finally {
    session.dispose();
  }
}

/**
 * Each opening has a session of its own, because Android destroys a session with its activity.
 * Openings and closings run in sequence, because releasing a session on Android unbinds all others.
 */
export function createCameraOpener(
  outputs: CameraOutputs,
  poseSource: CameraPoseSource,
  clipRecorder: CameraClipRecorder,
): OpenCamera {
  let taskQueue = Promise.resolve();

  return (request) => {
    const cleanups: (() => void)[] = [];
    let session: CameraSession | undefined;
    let isClosed = false;

    async function startSession(): Promise<void> {
      if (isClosed) return;
      session = await VisionCamera.createCameraSession(false);
      alignOutputsWithInterface(outputs);
      await session.configure([createConnection(outputs, request)]);
      if (isClosed) return;
      const errorSubscription = session.addOnErrorListener(request.onError);
      const interruptionSubscription = session.addOnInterruptionStartedListener(() => {
        request.onInterrupted();
      });
      cleanups.push(
        () => errorSubscription.remove(),
        () => interruptionSubscription.remove(),
        subscribeToCalls(request.onInterrupted),
        poseSource.startStream(request.onError),
      );
      await session.start();
    }

    async function endSession(): Promise<void> {
      if (!session) return;
      // iOS reports a recording as failed when its session stops first.
      await clipRecorder.finishRecording();
      await releaseSession(session);
    }

    taskQueue = taskQueue.then(startSession).catch((error: Error) => {
      if (!isClosed) request.onError(error);
    });

    return () => {
      isClosed = true;
      cleanups.forEach((cleanup) => cleanup());
      taskQueue = taskQueue.then(endSession).catch((error: unknown) => {
        console.warn('The camera session was not released cleanly.', error);
      });
    };
  };
}
