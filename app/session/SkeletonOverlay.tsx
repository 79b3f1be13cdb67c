import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useColors } from '@/hooks/useColors';
import type { PoseFrame } from '@/lib/pose/types';
import { useServices } from '@/services/ServicesContext';

import type { CounterRunner } from './counterRunner';
import { selectStage } from './counterSelectors';
import { getSkeletonGeometry } from './skeletonGeometry';
import { useCounterValue } from './useCounter';

/** Sizes below are for a frame of this width, and scale with the real one. */
const REFERENCE_WIDTH = 360;

type Props = { counter: CounterRunner; isMirrored: boolean };

/** The only component that renders on every frame. It covers its parent as the preview does. */
export function SkeletonOverlay({ counter, isMirrored }: Props): ReactElement | null {
  const { poseSource } = useServices();
  const colors = useColors();
  const [frame, setFrame] = useState<PoseFrame | null>(null);
  // Setup marks the fist that must go out.
  const markedSide = useCounterValue(counter, (view) =>
    selectStage(view) === 'setup' ? 'L' : view.extendedSide,
  );

  useEffect(() => poseSource.subscribe(setFrame), [poseSource]);

  if (!frame?.pose) return null;
  const { bonePath, wrists } = getSkeletonGeometry(frame.pose, frame.width, isMirrored);
  const scale = frame.width / REFERENCE_WIDTH;

  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${frame.width} ${frame.height}`}
      preserveAspectRatio="xMidYMid slice"
      aria-hidden
      style={StyleSheet.absoluteFill}
    >
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d={bonePath} stroke={colors.indigoDark} strokeWidth={5 * scale} />
        <Path d={bonePath} stroke={colors.cream} strokeWidth={3 * scale} />
      </G>
      {(['L', 'R'] as const).map((side) => (
        <Circle
          key={side}
          cx={wrists[side].x}
          cy={wrists[side].y}
          r={(side === markedSide ? 11 : 7) * scale}
          fill={side === markedSide ? colors.gold : colors.cream}
          stroke={colors.indigoDark}
          strokeWidth={1.5 * scale}
        />
      ))}
    </Svg>
  );
}
