import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FittedNumber } from '@/components/ui/FittedNumber';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useLocalization } from '@/hooks/useLocalization';
import type { DayTotal } from '@/lib/history/types';

import { ProgressRing } from './ProgressRing';

/** The text must stay inside the ring. */
const MAX_TEXT_SCALE = 1.15;

type Props = { day: DayTotal; size: number };

export function TodayRing({ day: { total, goal, goalMet }, size }: Props): ReactElement {
  const { t } = useLocalization();
  const label = t(goalMet ? 'practice.todayGoalMetLabel' : 'practice.todayLabel', { total, goal });
  return (
    <View accessible role="img" aria-label={label} style={styles.ring}>
      <ProgressRing
        progress={total / goal}
        size={size}
        thickness={Math.round(size * 0.072)}
        color={goalMet ? 'gold' : 'accentFill'}
      />
      <View style={[StyleSheet.absoluteFill, styles.content]}>
        <View style={styles.status}>
          {goalMet && <Icon name="check" color="rewardText" size={14} />}
          <Text
            variant="overline"
            color={goalMet ? 'rewardText' : 'textMuted'}
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
          >
            {t(goalMet ? 'practice.goalMet' : 'practice.today')}
          </Text>
        </View>
        <FittedNumber
          value={total}
          maxWidth={size * 0.72}
          maxFontSize={Math.round(size * 0.3)}
          color="accentText"
        />
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
          {t('practice.ofGoal', { goal })}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center' },
  content: { alignItems: 'center', justifyContent: 'center' },
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
