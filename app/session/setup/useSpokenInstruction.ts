import { useEffect } from 'react';

import { useLocalization } from '@/hooks/useLocalization';

import { useSpeech } from '../useSpeech';
import type { SetupInstruction } from './setupInstruction';

/** An instruction that changes sooner than this is not spoken, as while the user walks back. */
const DEBOUNCE_MS = 600;
const REPEAT_INTERVAL_MS = 10_000;

/** Speaks `instruction` and repeats it while it holds. The one-second hold is too short to speak. */
export function useSpokenInstruction(instruction: SetupInstruction, isActive: boolean): void {
  const { t } = useLocalization();
  const speakText = useSpeech();

  useEffect(() => {
    if (!isActive || instruction === 'holdPose') return;
    const key = `session.setup.instructions.${instruction}` as const;
    const speakInstruction = (): void => speakText(`${t(`${key}.title`)}. ${t(`${key}.detail`)}.`);
    const debounceTimer = setTimeout(speakInstruction, DEBOUNCE_MS);
    const repeatTimer = setInterval(speakInstruction, REPEAT_INTERVAL_MS);
    return () => {
      clearTimeout(debounceTimer);
      clearInterval(repeatTimer);
    };
  }, [instruction, isActive, speakText, t]);
}
