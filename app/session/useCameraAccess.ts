import { useCallback, useEffect, useState } from 'react';

import type { CameraFacing } from '@/lib/history/types';
import { useServices } from '@/services/ServicesContext';
import type { AppThunk } from '@/store/createStore';
import { recordDiagnostic } from '@/store/diagnostics';
import { useAppDispatch } from '@/store/hooks';

export type CameraProblem = 'permissionDenied' | 'noCamera' | 'modelFailed' | 'cameraFailed';

type CameraAccess =
  | { status: 'loading' }
  | { status: 'ready'; facings: CameraFacing[] }
  | { status: 'failed'; problem: CameraProblem };

function reportFailure(problem: 'modelFailed' | 'cameraFailed'): AppThunk<CameraAccess> {
  return (dispatch) => {
    dispatch(recordDiagnostic(problem === 'modelFailed' ? 'modelLoadFailed' : 'cameraFailed'));
    return { status: 'failed', problem };
  };
}

function requestCameraAccess(): AppThunk<Promise<CameraAccess>> {
  return async (dispatch, _getState, { camera, poseSource }) => {
    const permission =
      camera.getPermission() === 'undetermined'
        ? await camera.requestPermission()
        : camera.getPermission();
    if (permission !== 'granted') return { status: 'failed', problem: 'permissionDenied' };

    const facings = await camera.getAvailableFacings();
    if (facings.length === 0) return { status: 'failed', problem: 'noCamera' };

    return poseSource.loadModel().then(
      () => ({ status: 'ready', facings }),
      () => dispatch(reportFailure('modelFailed')),
    );
  };
}

/** Obtains the permission, a camera and the pose model, and notices when the permission changes. */
export function useCameraAccess(): {
  access: CameraAccess;
  retryAccess: () => void;
  reportCameraError: () => void;
} {
  const { appLifecycle, camera } = useServices();
  const dispatch = useAppDispatch();
  const [access, setAccess] = useState<CameraAccess>({ status: 'loading' });

  const retryAccess = useCallback(() => setAccess({ status: 'loading' }), []);
  const reportCameraError = useCallback(
    () => setAccess(dispatch(reportFailure('cameraFailed'))),
    [dispatch],
  );

  useEffect(() => {
    if (access.status === 'loading') {
      dispatch(requestCameraAccess()).then(setAccess, reportCameraError);
      return;
    }
    return appLifecycle.subscribe((isForeground) => {
      if (!isForeground) return;
      if (camera.getPermission() !== 'granted') {
        setAccess({ status: 'failed', problem: 'permissionDenied' });
      } else if (access.status === 'failed') {
        retryAccess();
      }
    });
  }, [access.status, appLifecycle, camera, dispatch, reportCameraError, retryAccess]);

  return { access, retryAccess, reportCameraError };
}
