import type { ReactElement, ReactNode } from 'react';
import Svg, { Circle } from 'react-native-svg';

import { useColors } from '@/hooks/useColors';

/**
 * A 320 × 320 drawing area with a disc behind the subject, scaled to fit its parent. It is drawn
 * for the screen background. Decorative: the text beside it states the same facts.
 */
export function IllustrationCanvas({ children }: { children: ReactNode }): ReactElement {
  const colors = useColors();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 320 320" aria-hidden>
      <Circle cx={160} cy={156} r={144} fill={colors.indigoLight} opacity={0.55} />
      {children}
    </Svg>
  );
}
