import { createAction } from '@reduxjs/toolkit';

import type { TitleId } from '@/constants/titles';
import type { Clip, EarnedTitle, GoalLogEntry, History, Session } from '@/lib/history/types';

// Each of these changes several slices in one step, so no intermediate state is rendered or stored.

export const pendingSessionFiled = createAction<{ session: Session; clip: Clip | null }>(
  'pendingSessionFiled',
);

export const pendingSessionDiscarded = createAction<Session>('pendingSessionDiscarded');

export const sessionDeleted = createAction<Session>('sessionDeleted');

export const backupMerged = createAction<{
  changedMonths: History;
  goalLog: GoalLogEntry[];
  earnedTitles: EarnedTitle[];
  shareTitleId: TitleId | null;
}>('backupMerged');

export const allDataReset = createAction<{ watchSessionIds: string[] }>('allDataReset');
