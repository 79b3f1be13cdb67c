import { parseISO } from 'date-fns/parseISO';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Emblem } from '@/components/titles/Emblem';
import { TitleName } from '@/components/titles/TitleName';
import { FittedNumber } from '@/components/ui/FittedNumber';
import { FlameIcon } from '@/components/ui/FlameIcon';
import { Text } from '@/components/ui/Text';
import { RADIUS } from '@/constants/theme';
import type { TitleId } from '@/constants/titles';
import { useColors } from '@/hooks/useColors';
import { useLocalization } from '@/hooks/useLocalization';
import type { LocalDate } from '@/lib/history/types';

import { CardBackdrop } from './CardBackdrop';
import { CARD_ASPECT_RATIO } from './cardImage';

/** Lengths in this file are for a card of this width, and are multiplied by `scale`. */
const DESIGN_WIDTH = 360;

export type ShareCardContent = {
  localDate: LocalDate;
  punchCount: number;
  streakDayCount: number;
  titleId: TitleId | null;
};

type Props = { content: ShareCardContent; width: number };

/** Looks the same at any width, in both themes and at any system text size. */
export function ShareCard({ content, width }: Props): ReactElement {
  const { localDate, punchCount, streakDayCount, titleId } = content;
  const colors = useColors();
  const { t, formatDate } = useLocalization();
  const height = width / CARD_ASPECT_RATIO;
  const scale = width / DESIGN_WIDTH;

  function getTextProps(fontSize: number, letterSpacing = 0): ComponentProps<typeof Text> {
    return {
      align: 'center',
      allowFontScaling: false,
      maxFontSizeMultiplier: 1,
      style: {
        fontSize: fontSize * scale,
        lineHeight: fontSize * 1.35 * scale,
        letterSpacing: letterSpacing * scale,
      },
    };
  }

  return (
    <View
      style={[styles.card, { width, height, padding: 32 * scale, backgroundColor: colors.black }]}
    >
      <CardBackdrop width={width} height={height} hasRing={titleId === null} />
      <Text variant="overline" color="gold" {...getTextProps(14, 1.5)}>
        {formatDate(parseISO(localDate), 'long')}
      </Text>

      <View style={[styles.centered, { gap: 20 * scale }]}>
        {titleId && (
          <View style={[styles.centered, { gap: 6 * scale }]}>
            <Emblem titleId={titleId} size={136 * scale} variant="outline" />
            <TitleName titleId={titleId} color="white" kanjiColor="gold" {...getTextProps(21)} />
          </View>
        )}
        <View style={{ gap: 10 * scale }}>
          <FittedNumber
            value={punchCount}
            maxWidth={(titleId ? 272 : 240) * scale}
            maxFontSize={(titleId ? 124 : 132) * scale}
            color="gold"
            isTabular={false}
          />
          <Text variant="overline" color="white" {...getTextProps(15, 3)}>
            {t('share.punchesToday', { count: punchCount })}
          </Text>
        </View>
        <View
          style={[
            styles.streak,
            {
              gap: 6 * scale,
              paddingVertical: 9 * scale,
              paddingHorizontal: 16 * scale,
              backgroundColor: colors.onBackgroundFill,
            },
          ]}
        >
          {streakDayCount > 0 && <FlameIcon size={19 * scale} />}
          <Text variant="label" color="white" {...getTextProps(16)}>
            {t('share.streak', { count: streakDayCount })}
          </Text>
        </View>
      </View>

      <View style={{ gap: 20 * scale }}>
        <View style={[styles.rule, { height: scale, backgroundColor: colors.gold }]} />
        <Text variant="overline" color="gold" weight="800" {...getTextProps(16, 5)}>
          {t('share.wordmark')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'space-between' },
  centered: { alignItems: 'center' },
  streak: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.pill },
  rule: { opacity: 0.4 },
});
