import type { Settings } from './types';

export const DEFAULT_SETTINGS: Settings = {
  dailyGoal: 100,
  soundOn: true,
  voiceOn: true,
  defaultCamera: 'front',
  watchAssist: true,
  diagnosticsOptIn: false,
  shareTitleId: null,
  onboarded: false,
  appearance: 'system',
  language: 'system',
};
