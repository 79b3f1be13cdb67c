import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import type { SpeechSynthesizer } from '../feedback';

/** On Android, expo-speech passes the value to `Locale(language)`, which accepts no region. */
function getEngineLanguage(languageTag: string): string {
  return Platform.OS === 'android' ? languageTag.replace(/-.*/, '') : languageTag;
}

export function createSpeechSynthesizer(): SpeechSynthesizer {
  let engineStartup: Promise<unknown> | undefined;
  let latestRequestId = 0;

  /**
   * Android starts its engine on first use, and `Speech.stop` does not clear text that was queued
   * before then. The voice list arrives once the engine is up; a failure to list does not
   * prevent speech.
   */
  async function startEngine(): Promise<void> {
    if (Platform.OS !== 'android') return;
    engineStartup ??= Speech.getAvailableVoicesAsync().catch(() => []);
    await engineStartup;
  }

  async function replaceUtterance(text: string, languageTag: string): Promise<void> {
    const requestId = ++latestRequestId;
    await startEngine();
    await Speech.stop();
    if (requestId !== latestRequestId) return;
    Speech.speak(text, { language: getEngineLanguage(languageTag) });
  }

  return {
    prepare: startEngine,
    speak(text, languageTag) {
      void replaceUtterance(text, languageTag);
    },
    stop() {
      latestRequestId++;
      void Speech.stop();
    },
  };
}
