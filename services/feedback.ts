export type SoundName = 'tick' | 'armed' | 'trackingLost' | 'celebration';

export type SoundPlayer = {
  /** Sets the audio mode for a session: audible in silent mode and mixed with the user's music. */
  prepare(): Promise<void>;
  play(name: SoundName): void;
};

export type SpeechSynthesizer = {
  /** Starts the speech engine, so that the first announcement is not late. */
  prepare(): Promise<void>;
  /** Replaces whatever is being spoken or queued. `languageTag` is BCP 47. */
  speak(text: string, languageTag: string): void;
  stop(): void;
};

export type HapticName = 'tap' | 'success';

export type Haptics = {
  play(name: HapticName): void;
};
