import { Platform } from 'react-native';
import {
  type CameraFrameOutput,
  type CameraVideoOutput,
  CommonResolutions,
  VisionCamera,
} from 'react-native-vision-camera';

/** Frames and clips share one portrait resolution, and therefore one field of view. */
export const CAPTURE_RESOLUTION = CommonResolutions.HD_16_9;

/** These outlive every camera session, so the app has one frame thread and one worklet runtime. */
export type CameraOutputs = { frameOutput: CameraFrameOutput; videoOutput: CameraVideoOutput };

export function createCameraOutputs(): CameraOutputs {
  return {
    frameOutput: VisionCamera.createFrameOutput({
      targetResolution: CAPTURE_RESOLUTION,
      pixelFormat: 'rgb',
      dropFramesWhileBusy: true,
      // iOS derives `Frame.orientation` from AVCaptureVideoOrientation, whose landscape values
      // mean opposite turns on the two cameras. It rotates in hardware, so ask for upright pixels.
      enablePhysicalBufferRotation: Platform.OS === 'ios',
      enablePreviewSizedOutputBuffers: false,
      enableCameraMatrixDelivery: false,
      allowDeferredStart: false,
    }),
    videoOutput: VisionCamera.createVideoOutput({
      targetResolution: CAPTURE_RESOLUTION,
      enableAudio: false,
    }),
  };
}
