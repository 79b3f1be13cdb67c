import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Emblem } from '@/components/titles/Emblem';
import { TitleName } from '@/components/titles/TitleName';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import { useLocalization } from '@/hooks/useLocalization';
import type { TitleProgress } from '@/lib/history/titles';

import { ROW_EMBLEM_SIZE, rowStyles } from './rowStyles';

type Props = { progress: TitleProgress; onPress: () => void };

export function LockedTitleRow({
  progress: { title, value, fraction },
  onPress,
}: Props): ReactElement {
  const { t } = useLocalization();
  const name = t(`titles.names.${title.id}`);
  const progressText = t(`titles.progress.${title.kind}`, { value, threshold: title.threshold });

  return (
    <Touchable label={t('titles.lockedLabel', { name, progress: progressText })} onPress={onPress}>
      <Card style={rowStyles.row}>
        <Emblem titleId={title.id} size={ROW_EMBLEM_SIZE} variant="locked" />
        <View aria-hidden style={rowStyles.details}>
          <TitleName titleId={title.id} />
          <Text variant="caption" color="textMuted" style={styles.progressText}>
            {progressText}
          </Text>
          <ProgressBar progress={fraction} label={progressText} color="chartBar" />
        </View>
        <Icon name="lock" color="textMuted" size={16} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  progressText: { marginBottom: SPACING.sm },
});
