import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { useColors } from '@/hooks/useColors';

import { IllustrationCanvas } from './IllustrationCanvas';

/** A flag on a summit, inside a progress ring. */
export function GoalIllustration(): ReactElement {
  const colors = useColors();
  return (
    <IllustrationCanvas>
      <G fill="none" strokeWidth={16} strokeLinecap="round">
        <Circle cx={160} cy={156} r={136} stroke={colors.indigoLight} />
        <Path d="M160 20A136 136 0 1 1 30.7 114" stroke={colors.gold} />
      </G>
      <Path
        d="M66 222C100 200 126 166 142 128H178C194 166 220 200 254 222A115 115 0 0 1 66 222Z"
        fill={colors.mountain}
      />
      <Path
        d="M142 128H178C184 143 192 157 201 170L184 163L173 180L160 165L147 180L136 163L119 170C128 157 136 143 142 128Z"
        fill={colors.white}
      />
      <Path d="M158 66H200L189 80L200 94H158Z" fill={colors.gold} />
      <Path d="M158 64V127" stroke={colors.cream} strokeWidth={5} strokeLinecap="round" />
      <Path
        d="M62 150H100M76 164H108M222 138H258M212 152H244"
        stroke={colors.cream}
        strokeWidth={7}
        strokeLinecap="round"
        opacity={0.5}
      />
    </IllustrationCanvas>
  );
}
