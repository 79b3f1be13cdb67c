import { z } from 'zod';

import { DIAGNOSTICS_EVENT_NAMES } from '@/lib/diagnostics/types';
import { clipSchema, sessionSchema, settingsSchema, titleIdSchema } from '@/lib/history/schemas';
import type { History } from '@/lib/history/types';

import { diagnosticsSlice } from '../slices/diagnostics';
import { pendingSlice, type PendingState } from '../slices/pending';
import { profileSlice, type ProfileState } from '../slices/profile';
import type { PersistedState } from '../slices/rootReducer';

const SCHEMA_VERSION = 1;

export const KEY_PREFIX = 'senbon:';
export const SET_ASIDE_KEY_PREFIX = `${KEY_PREFIX}setAside:`;
const PROFILE_KEY = `${KEY_PREFIX}profile`;
const MONTH_KEY_PREFIX = `${KEY_PREFIX}month:`;
const PENDING_KEY = `${KEY_PREFIX}pending`;
const DIAGNOSTICS_KEY = `${KEY_PREFIX}diagnostics`;

/** Row data by storage key, in write order. */
export type Rows = Map<string, object>;

export type RejectedRow = { key: string; text: string; cause: 'corrupt' | 'newerVersion' };

const envelopeSchema = z.object({ version: z.int().min(1), data: z.unknown() });

const profileSchema: z.ZodType<ProfileState> = z.object({
  settings: settingsSchema,
  goalLog: z.array(z.object({ localDate: z.string(), goal: z.number() })),
  earnedTitles: z.array(z.object({ titleId: titleIdSchema, earnedAt: z.string() })),
  lastCelebrationDate: z.string().nullable(),
  deletedSessionIds: z.array(z.string()),
});

// `readonly` freezes the month. Immer skips frozen objects; otherwise the first save after a load
// would traverse the whole history.
const monthSchema = z
  .object({ sessions: z.array(sessionSchema), clips: z.array(clipSchema) })
  .readonly();

const pendingSchema: z.ZodType<PendingState> = z.object({
  session: sessionSchema.nullable(),
  clip: clipSchema.nullable(),
});

const diagnosticsSchema = z.array(
  z.object({
    id: z.string(),
    occurredAt: z.string(),
    name: z.enum(DIAGNOSTICS_EVENT_NAMES),
    metrics: z.record(z.string(), z.number()),
  }),
);

/**
 * The order makes a termination between two writes safe. A deleted id is stored before its session
 * disappears, and a filed session is stored in its month before the pending row releases it.
 */
export function getRows(state: PersistedState): Rows {
  const rows: Rows = new Map();
  rows.set(PROFILE_KEY, state.profile);
  for (const [yearMonth, month] of Object.entries(state.history)) {
    rows.set(MONTH_KEY_PREFIX + yearMonth, month);
  }
  rows.set(PENDING_KEY, state.pending);
  rows.set(DIAGNOSTICS_KEY, state.diagnostics);
  return rows;
}

export function serializeRow(data: object): string {
  return JSON.stringify({ version: SCHEMA_VERSION, data });
}

/** Returns the state of the valid rows, with defaults for absent ones, and the rejected rows. */
export function parseRows(textsByKey: ReadonlyMap<string, string>): {
  state: PersistedState;
  rejectedRows: RejectedRow[];
} {
  const rejectedRows: RejectedRow[] = [];

  function parseRow<Data>(key: string, schema: z.ZodType<Data>): Data | undefined {
    const text = textsByKey.get(key);
    if (text === undefined) return undefined;
    try {
      const { version, data } = envelopeSchema.parse(JSON.parse(text));
      if (version <= SCHEMA_VERSION) return schema.parse(data);
      rejectedRows.push({ key, text, cause: 'newerVersion' });
    } catch {
      rejectedRows.push({ key, text, cause: 'corrupt' });
    }
    return undefined;
  }

  const history: History = {};
  for (const key of textsByKey.keys()) {
    const month = key.startsWith(MONTH_KEY_PREFIX) ? parseRow(key, monthSchema) : undefined;
    if (month) history[key.slice(MONTH_KEY_PREFIX.length)] = month;
  }
  const state = {
    profile: parseRow(PROFILE_KEY, profileSchema) ?? profileSlice.getInitialState(),
    history,
    pending: parseRow(PENDING_KEY, pendingSchema) ?? pendingSlice.getInitialState(),
    diagnostics: parseRow(DIAGNOSTICS_KEY, diagnosticsSchema) ?? diagnosticsSlice.getInitialState(),
  };
  return { state, rejectedRows };
}
