import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useLocalization } from '@/hooks/useLocalization';

import { CARD_ASPECT_RATIO } from './cardImage';
import { ShareCard, type ShareCardContent } from './ShareCard';

/** The card at the largest size that the remaining space allows. */
export function CardPreview({ content }: { content: ShareCardContent }): ReactElement {
  const colors = useColors();
  const { t } = useLocalization();
  const [area, handleLayout] = useLayoutSize();
  const description = [
    t('share.preview'),
    t('common.punches', { count: content.punchCount }),
    t('share.streak', { count: content.streakDayCount }),
    content.titleId && t(`titles.names.${content.titleId}`),
  ];

  return (
    <View style={styles.area} onLayout={handleLayout}>
      <View
        accessible
        role="img"
        aria-label={description.filter(Boolean).join(', ')}
        style={styles.frame}
      >
        <ShareCard
          content={content}
          width={Math.min(area.width, area.height * CARD_ASPECT_RATIO)}
        />
        <View
          style={[
            StyleSheet.absoluteFill,
            styles.outline,
            { borderColor: colors.onBackgroundFill },
          ]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    flex: 1,
    minHeight: 280,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  // Absolute, so that the card does not change the size that it is fitted to.
  frame: { position: 'absolute', borderRadius: RADIUS.card, overflow: 'hidden' },
  outline: { borderWidth: 1, borderRadius: RADIUS.card },
});
