import type { ReactElement } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useLocalization } from '@/hooks/useLocalization';
import { useScreenPadding } from '@/hooks/useScreenPadding';

type Props = {
  /** Null until two clips are selected. */
  onCompare: (() => void) | null;
  onClear: () => void;
  onLayout: (event: LayoutChangeEvent) => void;
};

/** Floats above the tab bar while a clip is selected. */
export function CompareBar({ onCompare, onClear, onLayout }: Props): ReactElement {
  const colors = useColors();
  const padding = useScreenPadding();
  const { t } = useLocalization();

  return (
    <View
      onLayout={onLayout}
      style={[
        styles.bar,
        {
          bottom: padding.bottomWithTabBar - SPACING.xs,
          backgroundColor: colors.tabBar,
          borderColor: colors.onBackgroundDivider,
          boxShadow: `0 6px 20px -6px ${colors.scrim}`,
        },
      ]}
    >
      <IconButton
        icon="x"
        label={t('clips.selection.clear')}
        variant="translucent"
        onPress={onClear}
      />
      {onCompare ? (
        <Button
          variant="cream"
          icon="columns"
          label={t('clips.compare.title')}
          onPress={onCompare}
          style={styles.action}
        />
      ) : (
        <Text
          variant="headline"
          color="white"
          align="center"
          aria-live="polite"
          style={styles.hint}
        >
          {t('clips.selection.pickSecond')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: 5,
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.card + 2,
    borderWidth: 1,
  },
  action: { flex: 1 },
  hint: { flex: 1, paddingRight: SPACING.xxxl },
});
