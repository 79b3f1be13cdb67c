import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

import { Text } from './Text';
import { Touchable } from './Touchable';

type SegmentColors = Record<'track' | 'text' | 'selectedFill' | 'selectedText', ColorName>;

const ON_CARD: SegmentColors = {
  track: 'subtleFill',
  text: 'textMuted',
  selectedFill: 'accentFill',
  selectedText: 'onAccentFill',
};

const ON_BACKGROUND: SegmentColors = {
  track: 'onBackgroundFill',
  text: 'white',
  selectedFill: 'white',
  selectedText: 'indigoDark',
};

type Props<Value> = {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  isOnBackground?: boolean;
};

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  isOnBackground = false,
}: Props<Value>): ReactElement {
  const colors = useColors();
  const names = isOnBackground ? ON_BACKGROUND : ON_CARD;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors[names.track] }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && { backgroundColor: colors[names.selectedFill] }]}
          >
            <Text
              variant="label"
              color={isSelected ? names.selectedText : names.text}
              align="center"
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', padding: 3, borderRadius: RADIUS.control + 3 },
  segment: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.control,
  },
});
