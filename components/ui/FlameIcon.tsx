import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useColors } from '@/hooks/useColors';

export function FlameIcon({ size = 18 }: { size?: number }): ReactElement {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path
        fill={colors.flame}
        d="M12.6 1.5c.5 4.2 7.2 7 7.2 13.2a7.8 7.8 0 0 1-15.6 0c0-2.5 1.1-4.4 2.7-5.9.2 1.5.8 2.4 1.7 2.9C8.3 7.6 9.5 3.9 12.6 1.5z"
      />
      <Path
        fill={colors.cream}
        d="M12 13c1.1 1.7 3.2 2.8 3.2 4.9a3.2 3.2 0 0 1-6.4 0c0-2.1 2.1-3.2 3.2-4.9z"
      />
    </Svg>
  );
}
