import type { Sample } from './motion';

/** What a runner in test/watch/runners/ reads. Both watch cores get the same job. */
export type Job = {
  /** Each is fed to a new detector. */
  recordings: Sample[][];
  /** Each is run on a new controller with empty storage. */
  scenarios: Step[][];
  startTimeMs: number;
  timeZone: string;
};

export type Step = { action: string; value?: number; text?: string; samples?: Sample[] };

export type DetectedPunch = { timeMs: number; phase: 'extend' | 'retract' };

/** The state after the last step, and the texts that the controller sent. */
export type ScenarioResult = { messages: string[] } & Record<string, unknown>;

/** What a runner prints, in the order of the job. */
export type JobResult = { recordings: DetectedPunch[][]; scenarios: ScenarioResult[] };
