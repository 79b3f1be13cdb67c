import { z } from 'zod';

import { TITLES } from '@/constants/titles';
import { DAILY_GOAL_RANGE } from '@/lib/history/numberInput';
import { MAX_PACE_BUCKET_COUNT } from '@/lib/history/paceBuckets';
import { sessionSchema, titleIdSchema } from '@/lib/history/schemas';

const FORMAT_NAME = 'senbon-backup';
const FORMAT_VERSION = 1;
/** Above a day of punches at the fastest countable rate. */
const MAX_SESSION_PUNCH_COUNT = 1_000_000;
// These two limits keep the stored rows small enough for Android to read.
const MAX_TEXT_LENGTH = 64;
const MAX_GOAL_LOG_LENGTH = 20_000;

export const MAX_BACKUP_SIZE_BYTES = 50_000_000;

export type BackupRefusalCause =
  | 'tooLarge'
  | 'unreadable'
  /** Starts as a JSON object but is cut off or otherwise not valid JSON. */
  | 'truncated'
  | 'foreign'
  | 'newerVersion'
  /** A Senbon backup with a missing or impossible value. */
  | 'invalid';

export type BackupRefusal = {
  status: 'refused';
  cause: BackupRefusalCause;
  /** For `invalid`, the path of the first rejected value, such as `sessions.12.localDate`. */
  fieldPath?: string;
};

// Day indices start in 1970.
const localDateSchema = z.iso.date().refine((date) => date >= '1970');
const instantSchema = z.iso.datetime({ offset: true }).max(MAX_TEXT_LENGTH);

function isPunchCount(count: number): boolean {
  return Number.isInteger(count) && count >= 0 && count <= MAX_SESSION_PUNCH_COUNT;
}

function arePaceBucketsValid(bucketCounts: number[]): boolean {
  return bucketCounts.length <= MAX_PACE_BUCKET_COUNT && bucketCounts.every(isPunchCount);
}

const punchCountSchema = z.number().refine(isPunchCount);

const headerSchema = z.object({ format: z.literal(FORMAT_NAME), version: z.int().min(1) });

const backupSchema = z.object({
  sessions: z.array(
    sessionSchema.omit({ clipId: true }).extend({
      id: z.string().min(1).max(MAX_TEXT_LENGTH),
      startedAt: instantSchema,
      endedAt: instantSchema,
      count: punchCountSchema,
      bridgedCount: punchCountSchema,
      correctedCount: punchCountSchema,
      localDate: localDateSchema,
      activeDurationMs: z.number().min(0),
      paceBucketCounts: sessionSchema.shape.paceBucketCounts.refine(arePaceBucketsValid),
    }),
  ),
  goalLog: z
    .array(
      z.object({
        localDate: localDateSchema,
        goal: z.int().min(DAILY_GOAL_RANGE.min).max(DAILY_GOAL_RANGE.max),
      }),
    )
    .max(MAX_GOAL_LOG_LENGTH),
  earnedTitles: z
    .array(z.object({ titleId: titleIdSchema, earnedAt: instantSchema }))
    .max(TITLES.length),
  shareTitleId: titleIdSchema.nullable(),
});

export type Backup = z.infer<typeof backupSchema>;

export function serializeBackup(backup: Backup, exportedAt: Date): string {
  return JSON.stringify({
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    exportedAt: exportedAt.toISOString(),
    ...backup,
    // JSON omits undefined values.
    sessions: backup.sessions.map((session) => ({ ...session, clipId: undefined })),
  });
}

export function parseBackup(text: string): { status: 'parsed'; backup: Backup } | BackupRefusal {
  // `trim` also removes a byte order mark.
  const json = text.trim();
  let document: unknown;
  try {
    document = JSON.parse(json);
  } catch {
    return { status: 'refused', cause: json === '' || json[0] === '{' ? 'truncated' : 'foreign' };
  }

  const header = headerSchema.safeParse(document);
  if (!header.success) return { status: 'refused', cause: 'foreign' };
  if (header.data.version > FORMAT_VERSION) return { status: 'refused', cause: 'newerVersion' };

  const result = backupSchema.safeParse(document);
  if (!result.success) {
    return {
      status: 'refused',
      cause: 'invalid',
      fieldPath: result.error.issues[0]?.path.join('.'),
    };
  }
  return { status: 'parsed', backup: result.data };
}
