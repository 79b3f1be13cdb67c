import type { ReactElement } from 'react';
import { Text } from 'react-native-svg';

import type { ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useLocalization } from '@/hooks/useLocalization';

type Props = {
  text: string;
  /** The centre of the baseline. */
  x: number;
  y: number;
  color?: ColorName;
  fontSize?: number;
};

export function IllustrationLabel({
  text,
  x,
  y,
  color = 'white',
  fontSize = 13,
}: Props): ReactElement {
  const colors = useColors();
  const { language } = useLocalization();
  const font =
    language === 'ja'
      ? { fontFamily: 'sans-serif', fontWeight: '700' }
      : { fontFamily: 'Inter700' };
  return (
    <Text x={x} y={y} fill={colors[color]} fontSize={fontSize} textAnchor="middle" {...font}>
      {text}
    </Text>
  );
}
