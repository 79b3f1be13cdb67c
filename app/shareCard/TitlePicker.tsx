import { type ReactElement, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Emblem } from '@/components/titles/Emblem';
import { IconBadge } from '@/components/ui/IconBadge';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SCREEN_GUTTER } from '@/constants/theme';
import type { TitleId } from '@/constants/titles';
import { useColors } from '@/hooks/useColors';
import { useLocalization } from '@/hooks/useLocalization';

const EMBLEM_SIZE = 46;
const OPTION_SIZE = 56;
/** The picker opens scrolled to its selection, with this many options visible before it. */
const LEADING_OPTION_COUNT = 2;

type Props = {
  titleIds: TitleId[];
  selectedId: TitleId | null;
  onSelect: (titleId: TitleId | null) => void;
};

export function TitlePicker({ titleIds, selectedId, onSelect }: Props): ReactElement {
  const colors = useColors();
  const { t } = useLocalization();
  const scrollViewRef = useRef<ScrollView>(null);
  const options = [null, ...titleIds];

  function scrollToSelection(): void {
    const firstVisibleIndex = Math.max(0, options.indexOf(selectedId) - LEADING_OPTION_COUNT);
    scrollViewRef.current?.scrollTo({ x: firstVisibleIndex * OPTION_SIZE, animated: false });
  }

  if (titleIds.length === 0) {
    return (
      <Text variant="caption" color="textMuted" align="center">
        {t('share.noTitlesYet')}
      </Text>
    );
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="radiogroup"
      aria-label={t('share.titlePicker')}
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={scrollToSelection}
      style={styles.picker}
      contentContainerStyle={styles.options}
    >
      {options.map((titleId) => (
        <Touchable
          key={titleId ?? 'none'}
          role="radio"
          label={t(titleId ? `titles.names.${titleId}` : 'share.noTitle')}
          aria-checked={titleId === selectedId}
          onPress={() => onSelect(titleId)}
          style={[
            styles.option,
            { borderColor: titleId === selectedId ? colors.gold : colors.card },
          ]}
        >
          {titleId ? (
            <Emblem titleId={titleId} size={EMBLEM_SIZE} variant="earned" />
          ) : (
            <IconBadge icon="slash" size={EMBLEM_SIZE} color="textMuted" fill="subtleFill" />
          )}
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  picker: { flexGrow: 0, marginHorizontal: -SCREEN_GUTTER },
  options: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SCREEN_GUTTER },
  option: {
    width: OPTION_SIZE,
    height: OPTION_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderRadius: RADIUS.pill,
  },
});
