import { parseISO } from 'date-fns/parseISO';

import { getClipFileUri } from '@/lib/clips/clipFiles';
import { getPaceBucketCounts } from '@/lib/history/paceBuckets';
import type { Clip, Session } from '@/lib/history/types';

const MS_PER_PUNCH = 700;

/** A consistent session. It starts at 07:00 local time unless `fields` has `startedAt`. */
export function createSession(
  fields: Pick<Session, 'id' | 'localDate' | 'count'> & Partial<Session>,
): Session {
  const startedAt = fields.startedAt ?? parseISO(`${fields.localDate}T07:00`).toISOString();
  const activeDurationMs = fields.activeDurationMs ?? fields.count * MS_PER_PUNCH;
  const punchCount = fields.count + (fields.bridgedCount ?? 0);
  return {
    startedAt,
    endedAt: new Date(Date.parse(startedAt) + activeDurationMs).toISOString(),
    source: 'camera',
    bridgedCount: 0,
    correctedCount: punchCount,
    edited: false,
    camera: fields.source === 'watch' ? null : 'front',
    clipId: null,
    activeDurationMs,
    paceBucketCounts:
      fields.paceBucketCounts ?? createPaceBucketCounts(punchCount, activeDurationMs),
    ...fields,
  };
}

/** The pace falls slightly over the session. */
function createPaceBucketCounts(punchCount: number, activeDurationMs: number): number[] {
  const punchTimesMs = Array.from(
    { length: punchCount },
    (_, index) => activeDurationMs * (index / punchCount) ** 1.12,
  );
  return getPaceBucketCounts(punchTimesMs, activeDurationMs);
}

export function createClip(session: Session, fields: Partial<Clip> = {}): Clip {
  const id = fields.id ?? `clip-${session.id}`;
  return {
    id,
    sessionId: session.id,
    fileUri: getClipFileUri(id),
    durationMs: 4_000,
    createdAt: session.startedAt,
    label: '',
    firstPunchOffsetMs: 800,
    ...fields,
  };
}
