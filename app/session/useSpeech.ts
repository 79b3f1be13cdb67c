import { useCallback } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import { useServices } from '@/services/ServicesContext';
import { useAppSelector } from '@/store/hooks';
import { selectSettings } from '@/store/settings';

/** Returns a function that speaks in the app's language, unless the voice is turned off. */
export function useSpeech(): (text: string) => void {
  const { speechSynthesizer } = useServices();
  const { languageTag } = useLocalization();
  const isVoiceOn = useAppSelector((state) => selectSettings(state).voiceOn);
  return useCallback(
    (text) => {
      if (isVoiceOn) speechSynthesizer.speak(text, languageTag);
    },
    [isVoiceOn, languageTag, speechSynthesizer],
  );
}
