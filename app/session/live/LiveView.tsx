import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SCREEN_GUTTER, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useLocalization } from '@/hooks/useLocalization';
import { useScreenPadding } from '@/hooks/useScreenPadding';
import { useIsWatchLinked } from '@/hooks/useWatchLink';
import { useAppSelector } from '@/store/hooks';
import { selectSettings } from '@/store/settings';

import type { CounterRunner } from '../counterRunner';
import { selectStage } from '../counterSelectors';
import { useCounterValue } from '../useCounter';
import type { PauseReason } from '../useSessionPause';
import { DayProgress } from './DayProgress';
import { GoalCelebration } from './GoalCelebration';
import { LiveCount } from './LiveCount';
import { LiveHint } from './LiveHint';
import { PausedMessage } from './PausedMessage';
import { StatusBadges } from './StatusBadges';
import { TrackingBorder } from './TrackingBorder';
import { getTrackingState } from './trackingState';

/** The count's font size as a fraction of the screen's height; the rest shows the posture. */
const COUNT_HEIGHT_FRACTION = 0.23;

type Props = { counter: CounterRunner; pauseReason: PauseReason; onPause: () => void };

export function LiveView({ counter, pauseReason, onPause }: Props): ReactElement {
  const colors = useColors();
  const padding = useScreenPadding();
  const { t } = useLocalization();
  const [size, handleLayout] = useLayoutSize();
  const isWatchLinked = useIsWatchLinked();
  const isAssistEnabled = useAppSelector((state) => selectSettings(state).watchAssist);
  const isPaused = useCounterValue(counter, (view) => selectStage(view) === 'paused');
  const trackingState = useCounterValue(counter, (view) =>
    selectStage(view) === 'live' ? getTrackingState(view, isWatchLinked && isAssistEnabled) : null,
  );

  return (
    <View
      onLayout={handleLayout}
      style={[styles.screen, !trackingState && { backgroundColor: colors.heavyScrim }]}
    >
      <GoalCelebration counter={counter} />
      <View style={[styles.content, { paddingTop: padding.top, paddingBottom: padding.bottom }]}>
        <View>
          <StatusBadges trackingState={trackingState} isWatchLinked={isWatchLinked} />
          <LiveCount
            counter={counter}
            maxWidth={size.width - 2 * SCREEN_GUTTER}
            maxFontSize={size.height * COUNT_HEIGHT_FRACTION}
          />
        </View>

        <View style={styles.message}>
          {isPaused && <PausedMessage reason={pauseReason} />}
          {trackingState && <LiveHint counter={counter} trackingState={trackingState} />}
        </View>

        <DayProgress counter={counter} />
        <View style={styles.controls}>
          <Button
            variant={isPaused ? 'cream' : 'overVideo'}
            icon={isPaused ? 'play' : 'pause'}
            label={t(isPaused ? 'session.live.resume' : 'session.live.pause')}
            onPress={isPaused ? () => counter.sendCommand('resume') : onPause}
            style={styles.control}
          />
          <Button
            variant={isPaused ? 'overVideo' : 'cream'}
            icon="square"
            label={t('session.live.end')}
            onPress={() => counter.sendCommand('end')}
            style={styles.control}
          />
        </View>
      </View>
      {trackingState && <TrackingBorder state={trackingState} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flex: 1, gap: SPACING.md, paddingHorizontal: SCREEN_GUTTER },
  message: { flex: 1, justifyContent: 'flex-end' },
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  control: { flexGrow: 1, minWidth: '45%' },
});
