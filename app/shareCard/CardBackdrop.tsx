import { type ReactElement, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { useColors } from '@/hooks/useColors';

/** An indigo glow that fades to black. */
export function CardBackdrop({ width, height }: { width: number; height: number }): ReactElement {
  const colors = useColors();
  const gradientId = useId();
  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      <Defs>
        <RadialGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          cx={width / 2}
          cy={height * 0.3}
          r={height * 0.55}
        >
          <Stop offset={0} stopColor={colors.indigoDark} />
          <Stop offset={1} stopColor={colors.black} />
        </RadialGradient>
      </Defs>
      <Rect width={width} height={height} fill={`url(#${gradientId})`} />
    </Svg>
  );
}
