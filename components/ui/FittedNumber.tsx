import type { ReactElement } from 'react';

import type { ColorName } from '@/constants/theme';
import { useLocalization } from '@/hooks/useLocalization';

import { Text } from './Text';

/** Advance widths in Inter Black with tabular digits, in em. */
const DIGIT_WIDTH = 0.66;
const SEPARATOR_WIDTH = 0.3;
const LETTER_SPACING = -0.03;

type Props = {
  value: number;
  maxWidth: number;
  maxFontSize: number;
  color: ColorName;
  accessibilityLabel?: string;
  /** False sets proportional digits, for a number that does not change. They can be 5% wider. */
  isTabular?: boolean;
};

/** A large number that shrinks to fit `maxWidth`, with no measuring pass between two values. */
export function FittedNumber({
  value,
  maxWidth,
  maxFontSize,
  color,
  accessibilityLabel,
  isTabular = true,
}: Props): ReactElement {
  const text = useLocalization().formatNumber(value);
  const digitCount = String(value).length;
  const widthInEm = digitCount * DIGIT_WIDTH + (text.length - digitCount) * SEPARATOR_WIDTH;
  const fontSize = Math.min(maxFontSize, Math.floor(maxWidth / widthInEm));

  return (
    <Text
      variant="display"
      color={color}
      align="center"
      isNumeric={isTabular}
      allowFontScaling={false}
      aria-label={accessibilityLabel}
      style={{
        fontSize,
        lineHeight: Math.round(fontSize * 1.1),
        letterSpacing: fontSize * LETTER_SPACING,
      }}
    >
      {text}
    </Text>
  );
}
