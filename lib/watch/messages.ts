import { z } from 'zod';

import type { PhoneSessionState } from './types';

const PROTOCOL_VERSION = 1;

/** The watch apps stop counting here, the largest number that their display fits. */
const MAX_RUN_COUNT = 99_999;

const assistSchema = z.object({
  type: z.literal('assist'),
  /** Counts from 1 since the watch app was launched. */
  sequenceNumber: z.int().positive(),
  /** Milliseconds on the watch's clock. */
  t: z.number(),
  wrist: z.enum(['L', 'R']),
  phase: z.enum(['extend', 'retract']),
});

const sessionDoneSchema = z.object({
  type: z.literal('sessionDone'),
  sessionId: z.uuid(),
  count: z.int().min(0).max(MAX_RUN_COUNT),
  startedAt: z.iso.datetime(),
  endedAt: z.iso.datetime(),
  localDate: z.iso.date(),
  activeDurationMs: z.int().nonnegative(),
});

const commandSchema = z.object({
  type: z.literal('command'),
  command: z.enum(['pause', 'resume', 'end']),
  /** `phoneTimeMs` of the `sessionState` that the watch was showing. */
  phoneTimeMs: z.int(),
});

const clockResponseSchema = z.object({
  type: z.literal('clockResponse'),
  /** `phoneTimeMs` of the `clockRequest` that this answers. */
  phoneTimeMs: z.int(),
  t: z.number(),
});

const watchMessageSchema = z
  .discriminatedUnion('type', [assistSchema, sessionDoneSchema, commandSchema, clockResponseSchema])
  .and(z.object({ version: z.literal(PROTOCOL_VERSION) }));

export type AssistMessage = z.infer<typeof assistSchema>;
export type SessionDoneMessage = z.infer<typeof sessionDoneSchema>;
export type CommandMessage = z.infer<typeof commandSchema>;
export type ClockResponseMessage = z.infer<typeof clockResponseSchema>;

/** From the watch to the phone. */
export type WatchMessage =
  AssistMessage | SessionDoneMessage | CommandMessage | ClockResponseMessage;

/** From the phone to the watch. `phoneTimeMs` is the phone's monotonic clock at sending. */
export type PhoneMessage =
  | ({ type: 'sessionState'; phoneTimeMs: number } & PhoneSessionState)
  | { type: 'clockRequest'; phoneTimeMs: number }
  | { type: 'sessionAck'; sessionId: string };

/** Returns null for malformed text and for an unknown type or version. */
export function decodeWatchMessage(text: string): WatchMessage | null {
  try {
    return watchMessageSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

export function encodeMessage(message: PhoneMessage | WatchMessage): string {
  return JSON.stringify({ version: PROTOCOL_VERSION, ...message });
}
