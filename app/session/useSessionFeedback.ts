import { useEffect } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import { useServices } from '@/services/ServicesContext';

import type { CounterRunner } from './counterRunner';
import { selectIsOutOfView } from './counterSelectors';
import { useCounterChange, useCounterEvents } from './useCounter';
import { useSound } from './useSound';
import { useSpeech } from './useSpeech';

const ANNOUNCEMENT_INTERVAL = 10;

/** What the user hears and feels, since the screen is far away or faces the other way. */
export function useSessionFeedback(counter: CounterRunner): void {
  const { haptics, soundPlayer, speechSynthesizer } = useServices();
  const { t } = useLocalization();
  const playSound = useSound();
  const speakText = useSpeech();

  useEffect(() => {
    // Counting works without audio, so a failure to prepare it is not reported.
    void Promise.allSettled([soundPlayer.prepare(), speechSynthesizer.prepare()]);
    return () => speechSynthesizer.stop();
  }, [soundPlayer, speechSynthesizer]);

  useCounterEvents(counter, (event) => {
    switch (event.type) {
      case 'armed':
        speechSynthesizer.stop();
        playSound('armed');
        break;
      case 'punch':
        playSound('tick');
        haptics.play('tap');
        if (event.total % ANNOUNCEMENT_INTERVAL === 0) speakText(String(event.total));
        break;
      case 'idleTimeout':
        speakText(t('session.paused.title'));
        break;
    }
  });

  useCounterChange(counter, selectIsOutOfView, (isOutOfView) => {
    if (!isOutOfView) return;
    playSound('trackingLost');
    speakText(t('session.live.hints.returnToView'));
  });
}
