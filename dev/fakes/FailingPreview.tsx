import type { CameraPreviewProps } from '@/services/camera';
import { useEffect } from 'react';


export function FailingPreview({ onError }: CameraPreviewProps): null {
  useEffect(() => onError(new Error('The fake camera failed to start.')), [onError]);
  return null;
}
