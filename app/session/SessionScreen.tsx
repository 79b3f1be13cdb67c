import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';

import type { RootScreenProps } from '@/app/navigation/routes';
import { useServices } from '@/services/ServicesContext';

import { CameraLoadingView } from './CameraLoadingView';
import { CameraProblemScreen } from './CameraProblemScreen';
import { CameraView } from './CameraView';
import { selectStage } from './counterSelectors';
import { LiveView } from './live/LiveView';
import { SetupView } from './setup/SetupView';
import { useCameraAccess } from './useCameraAccess';
import { useCameraFacing } from './useCameraFacing';
import { useClipRecording } from './useClipRecording';
import { useCounter, useCounterValue } from './useCounter';
import { useIsForeground } from './useIsForeground';
import { useSessionCheckpoints } from './useSessionCheckpoints';
import { useSessionExit } from './useSessionExit';
import { useSessionFeedback } from './useSessionFeedback';
import { useSessionPause } from './useSessionPause';
import { useWatchAssist } from './useWatchAssist';

/** Camera Setup and Live Session, which are one route so that the camera keeps running. */
export function SessionScreen({ navigation }: RootScreenProps<'Session'>): ReactElement {
  const { idGenerator } = useServices();
  const [sessionId] = useState(() => idGenerator.createUuid());
  const counter = useCounter();
  const stage = useCounterValue(counter, selectStage);
  const { access, retryAccess, reportCameraError } = useCameraAccess();
  const { facing, toggleFacing } = useCameraFacing(access.status === 'ready' ? access.facings : []);
  const { pauseReason, pauseSession } = useSessionPause(counter);
  const isForeground = useIsForeground(() => pauseSession('interruption'));
  const isFocused = useIsFocused();

  const isCameraUsable = access.status === 'ready' && isForeground && isFocused;
  const isCameraActive = isCameraUsable && (stage === 'setup' || stage === 'live');

  // Listeners run in this order, so the tick sounds before anything is stored.
  useSessionFeedback(counter);
  useSessionCheckpoints(counter, sessionId, facing);
  useClipRecording(counter, sessionId);
  useSessionExit(counter, () => pauseSession('user'));
  useWatchAssist(counter, (command) => {
    if (command === 'pause') pauseSession('user');
    else if (command === 'end' || isCameraUsable) counter.sendCommand(command);
  });

  // A change of camera, or a camera that was off, invalidates the calibration so far.
  useEffect(() => {
    if (isCameraActive && stage === 'setup') counter.dispatch({ type: 'start' });
  }, [counter, facing, isCameraActive, stage]);

  const leaveSession = (): void =>
    stage === 'setup' ? navigation.goBack() : counter.sendCommand('end');

  if (access.status === 'loading') return <CameraLoadingView onCancel={leaveSession} />;
  if (access.status === 'failed') {
    return (
      <CameraProblemScreen
        problem={access.problem}
        hasSessionStarted={stage !== 'setup'}
        onRetry={retryAccess}
        onLeave={leaveSession}
      />
    );
  }

  return (
    <CameraView
      counter={counter}
      facing={facing}
      isActive={isCameraActive}
      onInterrupted={() => pauseSession('interruption')}
      onError={() => {
        pauseSession('interruption');
        reportCameraError();
      }}
    >
      {stage === 'setup' ? (
        <SetupView
          counter={counter}
          facing={facing}
          isActive={isCameraActive}
          onToggleFacing={toggleFacing}
        />
      ) : (
        <LiveView
          counter={counter}
          pauseReason={pauseReason}
          onPause={() => pauseSession('user')}
        />
      )}
    </CameraView>
  );
}
