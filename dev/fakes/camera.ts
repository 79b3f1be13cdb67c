import type { CameraFacing } from '@/lib/history/types';
import type { Camera, CameraPermission } from '@/services/camera';

type FakeCameraOptions = {
  Preview: Camera['Preview'];
  permission?: CameraPermission;
  facings?: CameraFacing[];
};

export type FakeCamera = Camera & { setPermission(permission: CameraPermission): void };

/** A user who grants the permission when first asked, and whenever sent to the system settings. */
export function createFakeCamera({
  Preview,
  permission: initialPermission = 'granted',
  facings = ['front', 'rear'],
}: FakeCameraOptions): FakeCamera {
  let permission = initialPermission;
  return {
    Preview,
    getPermission: () => permission,
    async requestPermission() {
      if (permission === 'undetermined') permission = 'granted';
      return permission;
    },
    getAvailableFacings: async () => facings,
    async openSystemSettings() {
      permission = 'granted';
    },
    setPermission(nextPermission) {
      permission = nextPermission;
    },
  };
}
