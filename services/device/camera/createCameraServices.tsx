import type { ReactElement } from 'react';

import type { CameraPreviewProps } from '@/services/camera';
import type { Clock } from '@/services/system';
import type { Services } from '@/services/types';

import { cameraAccess } from './cameraAccess';
import { createCameraOutputs } from './cameraOutputs';
import { CameraPreview } from './CameraPreview';
import { createCameraOpener } from './cameraSession';
import { createClipRecorder } from './clipRecorder';
import { createPoseSource } from './poseSource';

type CameraServices = Pick<Services, 'camera' | 'poseSource' | 'clipRecorder'>;

/** The preview, the pose frames and the clips all come from one camera session. */
export function createCameraServices(clock: Clock): CameraServices {
  const outputs = createCameraOutputs();
  const poseSource = createPoseSource(outputs.frameOutput, clock);
  const clipRecorder = createClipRecorder(outputs.videoOutput, clock);
  const openCamera = createCameraOpener(outputs, poseSource, clipRecorder);

  function Preview(props: CameraPreviewProps): ReactElement {
    return <CameraPreview {...props} openCamera={openCamera} />;
  }

  return { camera: { ...cameraAccess, Preview }, poseSource, clipRecorder };
}
