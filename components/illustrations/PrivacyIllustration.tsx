import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { useColors } from '@/hooks/useColors';

import { Figure } from './Figure';
import { IllustrationCanvas } from './IllustrationCanvas';
import { PhoneFrame } from './PhoneFrame';

const CALENDAR_COLUMN_COUNT = 5;
const DAY_OPACITIES = [0.5, 1, 0.15, 1, 0.5, 1, 1, 0.5, 0.15, 1, 0.5, 1, 1, 0.15, 0.15];

/** A clip and a calendar on a phone, behind a shield, with a crossed-out cloud. */
export function PrivacyIllustration(): ReactElement {
  const colors = useColors();
  return (
    <IllustrationCanvas>
      <PhoneFrame />

      {/* Clip */}
      <Rect x={103} y={54} width={114} height={134} rx={12} fill={colors.indigoLight} />
      <Figure view="front" transform="translate(159 67) scale(0.43)" />

      {/* Calendar */}
      <Rect x={103} y={196} width={114} height={76} rx={12} fill={colors.white} />
      {DAY_OPACITIES.map((opacity, index) => (
        <Rect
          key={index}
          x={112 + (index % CALENDAR_COLUMN_COUNT) * 20}
          y={206 + Math.floor(index / CALENDAR_COLUMN_COUNT) * 20}
          width={16}
          height={16}
          rx={5}
          fill={colors.indigo}
          opacity={opacity}
        />
      ))}

      {/* Shield with a padlock */}
      <G transform="translate(243 214)">
        <Path
          d="M0-46C12-38 24-35 37-35V-2C37 22 20 38 0 47C-20 38-37 22-37-2V-35C-24-35-12-38 0-46Z"
          fill={colors.gold}
          stroke={colors.indigoDark}
          strokeWidth={4}
          strokeLinejoin="round"
        />
        <Path
          d="M-9-6V-13A9 9 0 0 1 9-13V-6"
          fill="none"
          stroke={colors.indigoDark}
          strokeWidth={4.5}
        />
        <Rect x={-15} y={-7} width={30} height={25} rx={5} fill={colors.indigoDark} />
        <Circle cy={5} r={3.5} fill={colors.gold} />
      </G>

      {/* Cloud */}
      <G transform="translate(46 92)" strokeLinecap="round">
        <Circle r={32} fill={colors.cream} />
        <Path
          d="M-11 10A8.5 8.5 0 0 1-11-7A12 12 0 0 1 11.5-5A7.5 7.5 0 0 1 11.5 10Z"
          fill={colors.indigo}
        />
        <Path d="M-15-16L15 17" stroke={colors.cream} strokeWidth={8} />
        <Path d="M-15-16L15 17" stroke={colors.indigo} strokeWidth={3} />
      </G>
    </IllustrationCanvas>
  );
}
