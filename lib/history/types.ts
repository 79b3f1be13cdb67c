import type { TitleId } from '@/constants/titles';

/** A calendar day in the user's time zone, as `YYYY-MM-DD`. */
export type LocalDate = string;

export type CameraFacing = 'front' | 'rear';

export type Session = {
  id: string;
  /** ISO 8601 instants. */
  startedAt: string;
  endedAt: string;
  source: 'camera' | 'watch';
  /** What the camera, or the standalone watch, counted. */
  count: number;
  /** What the watch added during tracking gaps. */
  bridgedCount: number;
  /** `count + bridgedCount` until an edit replaces it. Totals use this value. */
  correctedCount: number;
  edited: boolean;
  camera: CameraFacing | null;
  clipId: string | null;
  /** Fixed when the session starts and never recomputed. */
  localDate: LocalDate;
  /** Excludes pauses and rests. */
  activeDurationMs: number;
  /** Punches in each of at most 16 equal intervals of the active duration. */
  paceBucketCounts: number[];
};

export type Clip = {
  id: string;
  sessionId: string;
  /** Relative to the document directory, whose absolute path changes across iOS updates. */
  fileUri: string;
  durationMs: number;
  createdAt: string;
  /** The user's name for the clip; empty until it is renamed. */
  label: string;
  /** Null when the clip holds no punch. */
  firstPunchOffsetMs: number | null;
};

/** A calendar month, as `YYYY-MM`. */
export type YearMonth = string;

/** The sessions whose `localDate` is in one month, with their clips. */
export type MonthRecords = { sessions: Session[]; clips: Clip[] };

export type History = Record<YearMonth, MonthRecords>;

export type Settings = {
  dailyGoal: number;
  soundOn: boolean;
  voiceOn: boolean;
  defaultCamera: CameraFacing;
  watchAssist: boolean;
  diagnosticsOptIn: boolean;
  shareTitleId: TitleId | null;
  onboarded: boolean;
  appearance: 'system' | 'light' | 'dark';
  language: 'system' | 'en' | 'ja';
};

/** `goal` is in force from `localDate` until the next entry. */
export type GoalLogEntry = { localDate: LocalDate; goal: number };

export type EarnedTitle = { titleId: TitleId; earnedAt: string };

export type DayTotal = { localDate: LocalDate; total: number; goal: number; goalMet: boolean };

export type WeekTotal = { startDate: LocalDate; total: number };
