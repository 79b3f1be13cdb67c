import { useEffect, useEffectEvent } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import { useToast } from '@/hooks/useToast';
import { createRecordingController } from '@/store/clipRecording';
import { useAppDispatch } from '@/store/hooks';

import type { CounterRunner } from './counterRunner';

/** Records the session's first punches. The session must be checkpointed when `counter` arms. */
export function useClipRecording(counter: CounterRunner, sessionId: string): void {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { t } = useLocalization();
  const handleLowStorage = useEffectEvent(() => showToast(t('clips.lowStorage')));

  useEffect(() => {
    const controller = dispatch(createRecordingController(sessionId, () => handleLowStorage()));
    const unsubscribeFromEvents = counter.subscribeToEvents((event) => {
      if (event.type === 'punch') controller.countPunch(event.timeMs);
    });
    const unsubscribeFromView = counter.subscribeToView(({ status, isResting }) => {
      // A session that resumes before its first punch rests until the camera sees a fist out.
      if (status === 'armed' && !isResting) controller.start();
      if (status === 'paused' || status === 'ended') controller.interrupt();
    });
    return () => {
      unsubscribeFromEvents();
      unsubscribeFromView();
      controller.interrupt();
    };
  }, [counter, dispatch, sessionId]);
}
