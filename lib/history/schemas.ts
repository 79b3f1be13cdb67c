import { z } from 'zod';

import { TITLES } from '@/constants/titles';

// These schemas check little more than types: zod's format checks make a ten-year history several
// times slower to load. `lib/backup` adds formats and ranges for imported files.

export const titleIdSchema = z.enum(TITLES.map(({ id }) => id));
const cameraFacingSchema = z.enum(['front', 'rear']);

/** Several times faster than `z.array(z.number())`, and buckets are most of the stored values. */
function isNumberArray(value: unknown): boolean {
  return Array.isArray(value) && value.every(Number.isFinite);
}

/** A session without a calendar day would count in the totals and appear on no day. */
function isParsableDate(value: unknown): boolean {
  return typeof value === 'string' && /^\d{4}-\d\d-\d\d$/.test(value) && !isNaN(Date.parse(value));
}

export const sessionSchema = z.object({
  id: z.string(),
  startedAt: z.string(),
  endedAt: z.string(),
  source: z.enum(['camera', 'watch']),
  count: z.number(),
  bridgedCount: z.number(),
  correctedCount: z.number(),
  edited: z.boolean(),
  camera: cameraFacingSchema.nullable(),
  clipId: z.string().nullable(),
  localDate: z.custom<string>(isParsableDate),
  activeDurationMs: z.number(),
  paceBucketCounts: z.custom<number[]>(isNumberArray),
});

export const clipSchema = z.object({
  id: z.string(),
  sessionId: z.string(),
  fileUri: z.string(),
  durationMs: z.number(),
  createdAt: z.string(),
  label: z.string(),
  firstPunchOffsetMs: z.number().nullable(),
});

export const settingsSchema = z.object({
  dailyGoal: z.number(),
  soundOn: z.boolean(),
  voiceOn: z.boolean(),
  defaultCamera: cameraFacingSchema,
  watchAssist: z.boolean(),
  diagnosticsOptIn: z.boolean(),
  shareTitleId: titleIdSchema.nullable(),
  onboarded: z.boolean(),
  appearance: z.enum(['system', 'light', 'dark']),
  language: z.enum(['system', 'en', 'ja']),
});
