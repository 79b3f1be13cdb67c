import type { ReactElement } from 'react';
import { G, Rect } from 'react-native-svg';

import { useColors } from '@/hooks/useColors';

/** A phone from the front, centred on the canvas. Its screen spans (94, 28) to (226, 292). */
export function PhoneFrame(): ReactElement {
  const colors = useColors();
  return (
    <G>
      <Rect
        x={88}
        y={22}
        width={144}
        height={276}
        rx={26}
        fill={colors.ink}
        stroke={colors.cream}
        strokeWidth={2.5}
      />
      <Rect x={94} y={28} width={132} height={264} rx={20} fill={colors.indigoDark} />
      <Rect x={143} y={35} width={34} height={9} rx={4.5} fill={colors.ink} />
    </G>
  );
}
