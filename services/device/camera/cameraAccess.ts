import * as Linking from 'expo-linking';
import {
  getDefaultCameraDevice,
  type PermissionStatus,
  type TargetCameraPosition,
  VisionCamera,
} from 'react-native-vision-camera';

import type { CameraFacing } from '@/lib/history/types';
import type { Camera, CameraPermission } from '@/services/camera';

export const CAMERA_POSITIONS: Record<CameraFacing, TargetCameraPosition> = {
  front: 'front',
  rear: 'back',
};

const FACINGS: CameraFacing[] = ['front', 'rear'];

/** Android also reports 'not-determined' after a refusal that still allows another request. */
const PERMISSIONS: Record<PermissionStatus, CameraPermission> = {
  'not-determined': 'undetermined',
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
};

export const cameraAccess: Omit<Camera, 'Preview'> = {
  getPermission: () => PERMISSIONS[VisionCamera.cameraPermissionStatus],
  async requestPermission() {
    return (await VisionCamera.requestCameraPermission()) ? 'granted' : 'denied';
  },
  async getAvailableFacings() {
    const devices = await Promise.all(
      FACINGS.map((facing) => getDefaultCameraDevice(CAMERA_POSITIONS[facing])),
    );
    return FACINGS.filter((_, index) => devices[index]);
  },
  openSystemSettings: () => Linking.openSettings(),
};
