import type { ComponentProps, ReactElement } from 'react';

import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/constants/theme';
import { TITLES, type TitleId } from '@/constants/titles';
import { useLocalization } from '@/hooks/useLocalization';

type Props = Omit<ComponentProps<typeof Text>, 'children'> & {
  titleId: TitleId;
  kanjiColor?: ColorName;
};

/** A title's name, followed by its kanji unless the name is the kanji. */
export function TitleName({
  titleId,
  variant = 'headline',
  kanjiColor = 'textMuted',
  ...textProps
}: Props): ReactElement {
  const name = useLocalization().t(`titles.names.${titleId}`);
  const kanji = TITLES.find(({ id }) => id === titleId)?.kanji;
  return (
    <Text variant={variant} aria-label={name} {...textProps}>
      {name}
      {kanji !== name && (
        <Text variant={variant} {...textProps} weight="500" color={kanjiColor}>
          {` ${kanji}`}
        </Text>
      )}
    </Text>
  );
}
