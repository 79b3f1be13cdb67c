import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { useColors } from '@/hooks/useColors';
import { useLocalization } from '@/hooks/useLocalization';

import { Figure } from './Figure';
import { IllustrationCanvas } from './IllustrationCanvas';
import { IllustrationLabel } from './IllustrationLabel';

/** The phone and the person from the side, with distance, height and tilt. */
export function PlacementIllustration(): ReactElement {
  const colors = useColors();
  const { t } = useLocalization();
  return (
    <IllustrationCanvas>
      {/* Field of view and floor */}
      <Path d="M281 186L92 29A144 144 0 0 0 37 231Z" fill={colors.cream} opacity={0.13} />
      <Path d="M6 262H314" stroke={colors.onBackgroundMuted} strokeWidth={1.5} />
      <Figure view="side" transform="translate(66 75) scale(0.72)" />

      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        {/* Waist height */}
        <Path d="M92 163H314" stroke={colors.cream} strokeWidth={1.5} strokeDasharray="1 5" />
        {/* Stool */}
        <Path
          d="M272 220L266 261M298 220L304 261M269.5 243H300.5"
          stroke={colors.onBackgroundMuted}
          strokeWidth={3.5}
        />
        <Path d="M266 218H304" stroke={colors.cream} strokeWidth={5} />
        {/* Tilt and distance */}
        <Path
          d="M255 207A32 32 0 0 1 258 184M251.5 186.5L258.5 183L261 190.5"
          stroke={colors.gold}
          strokeWidth={2.2}
        />
        <Path
          d="M66 282H136M214 282H285M72 277L66 282L72 287M279 277L285 282L279 287"
          stroke={colors.gold}
          strokeWidth={2.2}
        />
        <Path d="M285 197L297 214" stroke={colors.onBackgroundMuted} strokeWidth={2.5} />
      </G>

      {/* Phone */}
      <G transform="translate(278 215) rotate(12)">
        <Rect
          x={-7}
          y={-40}
          width={14}
          height={40}
          rx={3.5}
          fill={colors.ink}
          stroke={colors.white}
          strokeWidth={2}
        />
        <Circle cx={-1} cy={-33} r={2.2} fill={colors.gold} />
      </G>

      <IllustrationLabel x={250} y={154} text={t('onboarding.placement.waist')} />
      <IllustrationLabel x={212} y={202} text={t('onboarding.placement.tilt')} />
      <IllustrationLabel x={175} y={288} fontSize={18} text={t('onboarding.placement.distance')} />
    </IllustrationCanvas>
  );
}
