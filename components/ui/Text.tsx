import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps, type TextStyle } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { type FontWeight, TEXT_VARIANTS, type TextVariant } from '@/constants/typography';
import { useColors } from '@/hooks/useColors';
import { useLocalization } from '@/hooks/useLocalization';

type Props = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: TextStyle['textAlign'];
  /** Tabular digits, for a number that changes. */
  isNumeric?: boolean;
};

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  isNumeric,
  style,
  ...textProps
}: Props): ReactElement {
  const colors = useColors();
  const { language } = useLocalization();
  const variantStyle = TEXT_VARIANTS[variant];
  const fontWeight = weight ?? variantStyle.weight;
  const usesSystemFont = language === 'ja' && !variantStyle.isNumeric;

  return (
    <NativeText
      maxFontSizeMultiplier={variantStyle.maxScale}
      {...textProps}
      style={[
        usesSystemFont ? { fontWeight } : { fontFamily: `Inter${fontWeight}` },
        {
          color: colors[color],
          fontSize: variantStyle.size,
          lineHeight: variantStyle.lineHeight,
          letterSpacing: variantStyle.letterSpacing,
          textAlign: align,
          textTransform: variantStyle.isUppercase ? 'uppercase' : undefined,
          fontVariant: (isNumeric ?? variantStyle.isNumeric) ? ['tabular-nums'] : undefined,
        },
        style,
      ]}
    />
  );
}
