import { type RefObject, useState } from 'react';
import type { View } from 'react-native';
import { releaseCapture } from 'react-native-view-shot';

import { useServices } from '@/services/ServicesContext';

import { captureImage } from './cardImage';

type SharingStatus = 'idle' | 'sharing' | 'failed';

export function useCardSharing(cardRef: RefObject<View | null>): {
  status: SharingStatus;
  shareCard: () => Promise<void>;
} {
  const { fileExchange } = useServices();
  const [status, setStatus] = useState<SharingStatus>('idle');

  async function shareCard(): Promise<void> {
    setStatus('sharing');
    try {
      const imageUri = await captureImage(cardRef.current);
      await fileExchange.shareImage(imageUri).finally(() => releaseCapture(imageUri));
      setStatus('idle');
    } catch {
      setStatus('failed');
    }
  }

  return { status, shareCard };
}
