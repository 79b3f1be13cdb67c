import type { ReactElement } from 'react';
import { Ellipse, G, Path } from 'react-native-svg';

import { useColors } from '@/hooks/useColors';

import { FIGURE_SHAPES } from './figureShapes';

type Props = { view: keyof typeof FIGURE_SHAPES; transform: string };

/** A person in a gi, in the zero pose. */
export function Figure({ view, transform }: Props): ReactElement {
  const colors = useColors();
  return (
    <G transform={transform} strokeWidth={1.1} strokeLinecap="round" strokeLinejoin="round">
      <Ellipse cx={3} cy={260} rx={84} ry={6} fill={colors.black} opacity={0.25} />
      {FIGURE_SHAPES[view].map(({ path, fill, stroke }) => (
        <Path
          key={path}
          d={path}
          fill={fill ? colors[fill] : 'none'}
          stroke={stroke ? colors[stroke] : 'none'}
        />
      ))}
    </G>
  );
}
