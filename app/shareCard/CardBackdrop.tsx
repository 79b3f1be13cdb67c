import { type ReactElement, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { useColors } from '@/hooks/useColors';

type Props = {
  width: number;
  height: number;
  /** Frames the count like an emblem, on a card that has none. */
  hasRing: boolean;
};

/** An indigo glow that fades to black. */
export function CardBackdrop({ width, height, hasRing }: Props): ReactElement {
  const colors = useColors();
  const gradientId = useId();
  const centerY = height * (hasRing ? 0.485 : 0.3);
  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      <Defs>
        <RadialGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          cx={width / 2}
          cy={centerY}
          r={height * 0.55}
        >
          <Stop offset={0} stopColor={colors.indigoDark} />
          <Stop offset={1} stopColor={colors.black} />
        </RadialGradient>
      </Defs>
      <Rect width={width} height={height} fill={`url(#${gradientId})`} />
      {hasRing && (
        <Circle
          cx={width / 2}
          cy={centerY}
          r={width * 0.43}
          fill="none"
          stroke={colors.gold}
          strokeWidth={width * 0.008}
        />
      )}
    </Svg>
  );
}
