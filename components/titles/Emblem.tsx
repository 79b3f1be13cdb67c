import { type ReactElement, useId } from 'react';
import Svg, { Circle, ClipPath, Defs, G, Path } from 'react-native-svg';

import type { ColorName } from '@/constants/theme';
import type { TitleId } from '@/constants/titles';
import { useColors } from '@/hooks/useColors';

import { EMBLEM_MOTIFS } from './emblemMotifs';

const RING_RADIUS = 42.5;

const VARIANTS = {
  earned: { disc: 'indigoDark', motif: 'gold' },
  locked: { disc: 'lockedEmblemDisc', motif: 'lockedEmblemMotif' },
  outline: { disc: null, motif: 'gold' },
} satisfies Record<string, { disc: ColorName | null; motif: ColorName }>;

type Props = { titleId: TitleId; size: number; variant: keyof typeof VARIANTS };

/** A title's round crest. Decorative: the text or control beside it names the title. */
export function Emblem({ titleId, size, variant }: Props): ReactElement {
  const colors = useColors();
  const clipPathId = useId();
  const { disc, motif } = VARIANTS[variant];
  const motifColor = colors[motif];

  return (
    <Svg width={size} height={size} viewBox="-50 -50 100 100" aria-hidden>
      <Defs>
        <ClipPath id={clipPathId}>
          <Circle r={RING_RADIUS} />
        </ClipPath>
      </Defs>
      {disc && <Circle r={50} fill={colors[disc]} />}
      <G clipPath={`url(#${clipPathId})`}>
        {EMBLEM_MOTIFS[titleId].flatMap(({ path, strokeWidth, transforms = [undefined] }) =>
          transforms.map((transform) => (
            <Path
              key={`${path} ${transform}`}
              d={path}
              transform={transform}
              fill={strokeWidth ? 'none' : motifColor}
              fillRule="evenodd"
              stroke={strokeWidth ? motifColor : 'none'}
              strokeWidth={strokeWidth}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          )),
        )}
      </G>
      <Circle r={RING_RADIUS} fill="none" stroke={motifColor} strokeWidth={2.6} />
    </Svg>
  );
}
