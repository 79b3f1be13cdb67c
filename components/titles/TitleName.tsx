import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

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
    // Separate texts, so that a line never breaks between two kanji.
    <View style={[styles.row, textProps.align === 'center' && styles.centeredRow]}>
      <Text variant={variant} {...textProps} style={[styles.name, textProps.style]}>
        {name}
      </Text>
      {kanji !== name && (
        <Text variant={variant} {...textProps} weight="500" color={kanjiColor} aria-hidden>
          {kanji}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  centeredRow: { justifyContent: 'center' },
  name: { flexShrink: 1 },
});
