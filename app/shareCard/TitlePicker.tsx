import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Emblem } from '@/components/titles/Emblem';
import { IconBadge } from '@/components/ui/IconBadge';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS } from '@/constants/theme';
import type { TitleId } from '@/constants/titles';
import { useColors } from '@/hooks/useColors';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useLocalization } from '@/hooks/useLocalization';

const EMBLEM_SIZE = 42;
const OPTION_SIZE = 50;

type Props = {
  titleIds: TitleId[];
  selectedId: TitleId | null;
  onSelect: (titleId: TitleId | null) => void;
};

/** Spreads the options evenly over the fewest rows, so that none stands alone in the last. */
function getColumnCount(optionCount: number, availableWidth: number): number {
  const maxColumnCount = Math.max(1, Math.floor(availableWidth / OPTION_SIZE));
  const rowCount = Math.ceil(optionCount / maxColumnCount);
  return Math.ceil(optionCount / rowCount);
}

export function TitlePicker({ titleIds, selectedId, onSelect }: Props): ReactElement {
  const colors = useColors();
  const { t } = useLocalization();
  const [{ width }, handleLayout] = useLayoutSize();
  const options = [null, ...titleIds];

  if (titleIds.length === 0) {
    return (
      <Text variant="caption" color="textMuted" align="center">
        {t('share.noTitlesYet')}
      </Text>
    );
  }

  return (
    <View style={styles.picker} onLayout={handleLayout}>
      <View
        role="radiogroup"
        aria-label={t('share.titlePicker')}
        style={[styles.options, { maxWidth: getColumnCount(options.length, width) * OPTION_SIZE }]}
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
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center' },
  options: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  option: {
    width: OPTION_SIZE,
    height: OPTION_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADIUS.pill,
  },
});
