import Feather from '@expo/vector-icons/Feather';
import type { ReactElement } from 'react';

import type { ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

export type IconName = keyof typeof Feather.glyphMap;

type Props = { name: IconName; color: ColorName; size?: number };

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, color, size = 20 }: Props): ReactElement {
  return <Feather name={name} size={size} color={useColors()[color]} aria-hidden />;
}
