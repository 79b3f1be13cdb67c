import { type ReactElement, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useLocalization } from '@/hooks/useLocalization';
import { decrementGoal, incrementGoal } from '@/lib/history/goalStep';
import { DAILY_GOAL_RANGE, parseDailyGoal } from '@/lib/history/numberInput';

import { IconButton } from './ui/IconButton';
import { Text } from './ui/Text';
import { Touchable } from './ui/Touchable';

const PRESET_GOALS = [50, 100, 200, 300, 500, 1_000];

type Props = {
  initialGoal: number;
  /** `goal` is null while the typed text is not a valid goal; the picker shows the cause. */
  onChange: (goal: number | null) => void;
};

/** A stepper, typed entry and presets for the daily goal, on a card or sheet. */
export function GoalPicker({ initialGoal, onChange }: Props): ReactElement {
  const colors = useColors();
  const { t, formatNumber } = useLocalization();
  const [text, setText] = useState(String(initialGoal));
  const parsedGoal = parseDailyGoal(text);
  const goal = parsedGoal.status === 'accepted' ? parsedGoal.value : null;

  function handleChangeText(nextText: string): void {
    const parsed = parseDailyGoal(nextText);
    setText(nextText);
    onChange(parsed.status === 'accepted' ? parsed.value : null);
  }
  const selectGoal = (nextGoal: number): void => handleChangeText(String(nextGoal));

  return (
    <View style={styles.picker}>
      <View style={styles.stepper}>
        <IconButton
          icon="minus"
          label={t('onboarding.goalPicker.decrease')}
          isDisabled={goal === DAILY_GOAL_RANGE.min}
          onPress={() => selectGoal(decrementGoal(goal ?? initialGoal))}
        />
        <TextInput
          aria-label={t('onboarding.goalPicker.label')}
          value={text}
          onChangeText={handleChangeText}
          inputMode="numeric"
          returnKeyType="done"
          selectTextOnFocus
          maxFontSizeMultiplier={1.2}
          style={[
            styles.input,
            { color: colors.accentText, borderColor: goal ? colors.accentFill : colors.error },
          ]}
        />
        <IconButton
          icon="plus"
          label={t('onboarding.goalPicker.increase')}
          isDisabled={goal === DAILY_GOAL_RANGE.max}
          onPress={() => selectGoal(incrementGoal(goal ?? initialGoal))}
        />
      </View>
      {parsedGoal.status === 'refused' ? (
        <Text variant="caption" color="error" align="center" role="alert" aria-live="polite">
          {t(`onboarding.goalPicker.errors.${parsedGoal.cause}`, DAILY_GOAL_RANGE)}
        </Text>
      ) : (
        <Text variant="caption" color="textMuted" align="center">
          {t('onboarding.goalPicker.unit')}
        </Text>
      )}
      <View
        role="radiogroup"
        aria-label={t('onboarding.goalPicker.presets')}
        style={styles.presets}
      >
        {PRESET_GOALS.map((preset) => {
          const isSelected = preset === goal;
          return (
            <Touchable
              key={preset}
              role="radio"
              label={t('common.punches', { count: preset })}
              aria-checked={isSelected}
              onPress={() => selectGoal(preset)}
              style={[
                styles.preset,
                { backgroundColor: isSelected ? colors.accentFill : colors.subtleFill },
              ]}
            >
              <Text
                variant="bodyStrong"
                color={isSelected ? 'onAccentFill' : 'accentText'}
                maxFontSizeMultiplier={1.5}
              >
                {formatNumber(preset)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.sm },
  stepper: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 64,
    padding: 0,
    borderRadius: RADIUS.button,
    borderWidth: 1.5,
    fontFamily: 'Inter900',
    fontSize: 36,
    fontVariant: ['tabular-nums'],
    textAlign: 'center',
  },
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.xs },
  preset: {
    flexGrow: 1,
    flexBasis: '30%',
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
});
