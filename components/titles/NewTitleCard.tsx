import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { Text } from '@/components/ui/Text';
import { DURATION_MS, SPACING } from '@/constants/theme';
import type { TitleDefinition } from '@/constants/titles';
import { useLocalization } from '@/hooks/useLocalization';

import { Emblem } from './Emblem';
import { RewardCard } from './RewardCard';
import { TitleName } from './TitleName';

export function NewTitleCard({ title }: { title: TitleDefinition }): ReactElement {
  const { t } = useLocalization();
  const requirement = t(`titles.requirement.${title.kind}`, { count: title.threshold });
  return (
    <Animated.View
      accessible
      aria-label={t('titles.newTitleLabel', { name: t(`titles.names.${title.id}`), requirement })}
      entering={ZoomIn.springify(DURATION_MS.slow).dampingRatio(0.7)}
    >
      <RewardCard style={styles.card}>
        <Emblem titleId={title.id} size={60} variant="earned" />
        <View style={styles.text}>
          <Text variant="overline" color="rewardText">
            {t('titles.newTitle')}
          </Text>
          <TitleName titleId={title.id} />
          <Text variant="caption" color="textMuted">
            {requirement}
          </Text>
        </View>
      </RewardCard>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  text: { flex: 1 },
});
