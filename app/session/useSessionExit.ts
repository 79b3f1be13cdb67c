import { StackActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import { useToast } from '@/hooks/useToast';
import { recordDiagnostic } from '@/store/diagnostics';
import { useAppDispatch } from '@/store/hooks';
import { filePendingSession } from '@/store/pendingSession';

import type { CounterRunner } from './counterRunner';
import { selectStage, selectTotalCount } from './counterSelectors';
import { useCounterValue } from './useCounter';

/** Opens the summary of an ended session. Android's back button first pauses, then ends. */
export function useSessionExit(counter: CounterRunner, pauseSession: () => void): void {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { t } = useLocalization();
  const stage = useCounterValue(counter, selectStage);

  usePreventRemove(stage === 'live' || stage === 'paused', () => {
    if (stage === 'live') pauseSession();
    else counter.sendCommand('end');
  });

  const leaveSession = useEffectEvent(() => {
    const view = counter.getView();
    const { cameraCount, bridgedCount, activeDurationMs } = view;
    dispatch(recordDiagnostic('sessionEnded', { cameraCount, bridgedCount, activeDurationMs }));
    if (selectTotalCount(view) > 0) {
      navigation.dispatch(StackActions.replace('Summary'));
      return;
    }
    void dispatch(filePendingSession());
    showToast(t('session.nothingSaved'));
    navigation.goBack();
  });

  useEffect(() => {
    if (stage === 'ended') leaveSession();
  }, [stage]);
}
