import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SCREEN_GUTTER, SPACING } from '@/constants/theme';
import { useLocalization } from '@/hooks/useLocalization';
import { useScreenPadding } from '@/hooks/useScreenPadding';

/** Discard appears where End was, so it ignores the second tap of a double tap. */
const DISCARD_DELAY_MS = 500;

type Props = {
  /** Puts the two secondary actions in one row. */
  isCompact: boolean;
  onSave: () => void;
  onShare: () => void;
  onDiscard: () => void;
};

export function SummaryActions({ isCompact, onSave, onShare, onDiscard }: Props): ReactElement {
  const { t } = useLocalization();
  const padding = useScreenPadding();
  const [isDiscardEnabled, setIsDiscardEnabled] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsDiscardEnabled(true), DISCARD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View style={[styles.actions, { paddingBottom: padding.bottom }]}>
      <Button label={t('common.save')} onPress={onSave} />
      <View style={isCompact ? styles.row : styles.column}>
        <Button
          variant={isCompact ? 'link' : 'secondary'}
          icon="share"
          label={t('summary.shareCard')}
          onPress={onShare}
          style={styles.secondaryButton}
        />
        <Button
          variant="destructiveLink"
          label={t('summary.discard.action')}
          isDisabled={!isDiscardEnabled}
          onPress={onDiscard}
          style={styles.secondaryButton}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.sm, paddingTop: SPACING.sm, paddingHorizontal: SCREEN_GUTTER },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around' },
  column: { gap: SPACING.sm },
  secondaryButton: { paddingHorizontal: SPACING.sm },
});
