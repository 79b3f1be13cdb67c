import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { useColors } from '@/hooks/useColors';

import { Figure } from './Figure';
import { IllustrationCanvas } from './IllustrationCanvas';
import { IllustrationLabel } from './IllustrationLabel';
import { PhoneFrame } from './PhoneFrame';

/** A phone that tracks a person's wrists and shows a count. */
export function CameraIllustration(): ReactElement {
  const colors = useColors();
  return (
    <IllustrationCanvas>
      <PhoneFrame />
      <IllustrationLabel x={160} y={102} fontSize={52} text="10" />
      <Figure view="front" transform="translate(159 130) scale(0.53)" />

      {/* Viewfinder corners and wrist markers */}
      <G fill="none" strokeWidth={2.2} strokeLinecap="round">
        <Path
          d="M102 132V124Q102 116 110 116H118M202 116H210Q218 116 218 124V132M218 266V274Q218 282 210 282H202M118 282H110Q102 282 102 274V266"
          stroke={colors.cream}
        />
        <Circle cx={171.7} cy={170.3} r={10} stroke={colors.gold} />
        <Circle cx={144} cy={186.5} r={8.5} stroke={colors.gold} />
      </G>

      {/* Camera */}
      <G transform="translate(250 78)">
        <Circle r={32} fill={colors.gold} stroke={colors.indigoDark} strokeWidth={4} />
        <Path
          d="M-13-9H-8L-5-14H5L8-9H13Q17-9 17-5V9Q17 13 13 13H-13Q-17 13-17 9V-5Q-17-9-13-9Z"
          fill={colors.indigoDark}
        />
        <Circle cy={1} r={6} fill="none" stroke={colors.gold} strokeWidth={2.5} />
      </G>
    </IllustrationCanvas>
  );
}
