import type { Session } from '@/lib/history/types';
import type { Side } from '@/lib/pose/types';

import type { AssistMessage, SessionDoneMessage } from './messages';

/** One fist pulls back as the other goes out, so a retraction is the other side's punch. */
export function getPunchSide({ wrist, phase }: AssistMessage): Side {
  if (phase === 'extend') return wrist;
  return wrist === 'L' ? 'R' : 'L';
}

export function createWatchSession(message: SessionDoneMessage): Session {
  return {
    id: message.sessionId,
    startedAt: message.startedAt,
    endedAt: message.endedAt,
    source: 'watch',
    count: message.count,
    bridgedCount: 0,
    correctedCount: message.count,
    edited: false,
    camera: null,
    clipId: null,
    localDate: message.localDate,
    activeDurationMs: message.activeDurationMs,
    paceBucketCounts: [],
  };
}
