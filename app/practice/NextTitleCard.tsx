import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Emblem } from '@/components/titles/Emblem';
import { RewardCard } from '@/components/titles/RewardCard';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import type { TitleKind } from '@/constants/titles';
import { useLocalization } from '@/hooks/useLocalization';
import { useAppSelector } from '@/store/hooks';
import { selectNextTitle } from '@/store/titles';

const EMBLEM_SIZE = 50;

export function NextTitleCard(): ReactElement {
  const navigation = useNavigation();
  const { t } = useLocalization();
  const nextTitle = useAppSelector(selectNextTitle);
  const openTitles = (kind: TitleKind): void =>
    navigation.navigate('Tabs', { screen: 'Titles', params: { kind } });

  if (!nextTitle) {
    return (
      <Touchable label={t('practice.allTitlesEarned')} onPress={() => openTitles('total')}>
        <RewardCard style={styles.card}>
          <Emblem titleId="fourSeasons" size={EMBLEM_SIZE} variant="earned" />
          <View style={styles.details}>
            <Text variant="bodyStrong">{t('practice.allTitlesEarned')}</Text>
            <Text variant="caption" color="textMuted">
              {t('practice.allTitlesMessage')}
            </Text>
          </View>
          <Icon name="chevron-right" color="textMuted" />
        </RewardCard>
      </Touchable>
    );
  }

  const { title, value, fraction } = nextTitle;
  const name = t(`titles.names.${title.id}`);
  const remaining = t(`titles.remaining.${title.kind}`, { count: title.threshold - value });
  return (
    <Touchable
      label={t('practice.nextTitleLabel', { name, remaining })}
      onPress={() => openTitles(title.kind)}
    >
      <Card style={styles.card}>
        <Emblem titleId={title.id} size={EMBLEM_SIZE} variant="locked" />
        <View aria-hidden style={styles.details}>
          <View style={styles.summary}>
            <Text variant="bodyStrong" style={styles.summaryText}>
              {t('practice.nextTitle', { name })}
            </Text>
            <Text variant="caption" color="textMuted" style={styles.summaryText}>
              {remaining}
            </Text>
          </View>
          <ProgressBar progress={fraction} label={remaining} />
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  details: { flex: 1 },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    marginBottom: SPACING.sm,
  },
  summaryText: { flexShrink: 1 },
});
