import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { Inter_900Black } from '@expo-google-fonts/inter/900Black';

/** Android selects a bundled weight only by family name, so each weight is its own family. */
export const FONT_SOURCES = {
  Inter500: Inter_500Medium,
  Inter600: Inter_600SemiBold,
  Inter700: Inter_700Bold,
  Inter800: Inter_800ExtraBold,
  Inter900: Inter_900Black,
};

export type FontWeight = '500' | '600' | '700' | '800' | '900';

type TextVariantStyle = {
  size: number;
  lineHeight: number;
  weight: FontWeight;
  /** Upper limit of the system text size factor. Text that is already large grows less. */
  maxScale: number;
  letterSpacing?: number;
  isUppercase?: boolean;
  /** Tabular digits, set in Inter in every language. */
  isNumeric?: boolean;
};

const variants = {
  display: {
    size: 72,
    lineHeight: 80,
    weight: '900',
    maxScale: 1,
    letterSpacing: -2,
    isNumeric: true,
  },
  instruction: { size: 42, lineHeight: 48, weight: '900', maxScale: 1, letterSpacing: -1 },
  title: { size: 30, lineHeight: 36, weight: '800', maxScale: 1.3, letterSpacing: -0.6 },
  heading: { size: 22, lineHeight: 28, weight: '800', maxScale: 1.5, letterSpacing: -0.3 },
  statistic: { size: 22, lineHeight: 28, weight: '800', maxScale: 1.3, isNumeric: true },
  headline: { size: 17, lineHeight: 22, weight: '700', maxScale: 2 },
  bodyStrong: { size: 15, lineHeight: 21, weight: '700', maxScale: 2 },
  body: { size: 15, lineHeight: 22, weight: '500', maxScale: 2 },
  label: { size: 14, lineHeight: 18, weight: '700', maxScale: 2 },
  caption: { size: 13, lineHeight: 18, weight: '500', maxScale: 2 },
  overline: {
    size: 12,
    lineHeight: 16,
    weight: '700',
    maxScale: 1.6,
    letterSpacing: 1,
    isUppercase: true,
  },
  tabLabel: { size: 11, lineHeight: 14, weight: '600', maxScale: 1.1 },
} satisfies Record<string, TextVariantStyle>;

export type TextVariant = keyof typeof variants;

export const TEXT_VARIANTS: Record<TextVariant, TextVariantStyle> = variants;
