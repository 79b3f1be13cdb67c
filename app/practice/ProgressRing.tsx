import type { ReactElement } from 'react';
import { Circle } from 'react-native-progress';

import type { ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

type Props = {
  /** 0 to 1; larger values close the ring. */
  progress: number;
  size: number;
  thickness: number;
  color?: ColorName;
};

export function ProgressRing({
  progress,
  size,
  thickness,
  color = 'accentFill',
}: Props): ReactElement {
  const colors = useColors();
  return (
    <Circle
      animated={false}
      progress={Math.min(progress, 1)}
      size={size}
      thickness={thickness}
      borderWidth={0}
      color={colors[color]}
      unfilledColor={colors.track}
      // A round cap would draw a dot for no progress.
      strokeCap={progress > 0 ? 'round' : 'butt'}
    />
  );
}
