import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useLocalization } from '@/hooks/useLocalization';

import type { CounterRunner } from '../counterRunner';
import { useCounterValue } from '../useCounter';
import type { TrackingState } from './trackingState';

type Hint = 'firstPunch' | 'resting' | 'returnToView';

function getHint(trackingState: TrackingState, isArmed: boolean): Hint | null {
  if (trackingState === 'lost' || trackingState === 'searching') return 'returnToView';
  if (trackingState === 'resting') return 'resting';
  return isArmed ? 'firstPunch' : null;
}

type Props = { counter: CounterRunner; trackingState: TrackingState };

/** What the user must do before punches count, when there is something. */
export function LiveHint({ counter, trackingState }: Props): ReactElement | null {
  const colors = useColors();
  const { t } = useLocalization();
  const isArmed = useCounterValue(counter, (view) => view.status === 'armed');
  const hint = getHint(trackingState, isArmed);
  if (!hint) return null;

  return (
    <View
      role="alert"
      aria-live="polite"
      style={[styles.panel, { backgroundColor: colors.heavyScrim }]}
    >
      <Text variant="instruction" color="white" align="center" style={styles.text}>
        {t(`session.live.hints.${hint}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { paddingVertical: SPACING.md, paddingHorizontal: SPACING.xs, borderRadius: RADIUS.card },
  // Seven Japanese characters must fit a line on a screen of 320 points.
  text: { fontSize: 40, lineHeight: 46 },
});
