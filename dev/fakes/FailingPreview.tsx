import { useEffect } from 'react';

import type { CameraPreviewProps } from '@/services/camera';

export function FailingPreview({ onError }: CameraPreviewProps): null {
  useEffect(() => onError(new Error('The fake camera failed to start.')), [onError]);
  return null;
}
