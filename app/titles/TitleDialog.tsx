import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Emblem } from '@/components/titles/Emblem';
import { RewardCard } from '@/components/titles/RewardCard';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useLocalization } from '@/hooks/useLocalization';
import type { TitleProgress } from '@/lib/history/titles';
import { useAppDispatch } from '@/store/hooks';
import { updateSettings } from '@/store/settings';

type Props = { progress: TitleProgress; isShareTitle: boolean; onClose: () => void };

export function TitleDialog({
  progress: { title, earnedAt, value, fraction },
  isShareTitle,
  onClose,
}: Props): ReactElement {
  const dispatch = useAppDispatch();
  const { t, formatDate } = useLocalization();
  const progressText = t(`titles.progress.${title.kind}`, { value, threshold: title.threshold });

  function toggleShareTitle(): void {
    dispatch(updateSettings({ shareTitleId: isShareTitle ? null : title.id }));
    onClose();
  }

  return (
    <Dialog
      title={t(`titles.names.${title.id}`)}
      message={t(`titles.descriptions.${title.id}`)}
      illustration={
        <View style={styles.emblem}>
          <Emblem titleId={title.id} size={144} variant={earnedAt ? 'earned' : 'locked'} />
        </View>
      }
      onDismiss={onClose}
    >
      {earnedAt ? (
        <>
          <RewardCard style={styles.status}>
            <Text variant="bodyStrong" align="center">
              {t(`titles.requirement.${title.kind}`, { count: title.threshold })}
            </Text>
            <Text variant="caption" color="rewardText" weight="600" align="center">
              {t('titles.earnedOn', { date: formatDate(parseISO(earnedAt), 'long') })}
            </Text>
          </RewardCard>
          <Button
            variant={isShareTitle ? 'secondary' : 'primary'}
            label={t(isShareTitle ? 'titles.clearShareTitle' : 'titles.setShareTitle')}
            onPress={toggleShareTitle}
          />
        </>
      ) : (
        <Card fill="subtleFill" style={styles.progress}>
          <Text variant="bodyStrong" align="center">
            {t(`titles.remaining.${title.kind}`, { count: title.threshold - value })}
          </Text>
          <ProgressBar progress={fraction} label={progressText} color="chartBar" height={8} />
          <Text variant="caption" color="textMuted" align="center" aria-hidden>
            {progressText}
          </Text>
        </Card>
      )}
      <Button variant="link" label={t('common.close')} onPress={onClose} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  emblem: { alignItems: 'center' },
  status: { paddingVertical: SPACING.md },
  progress: { gap: SPACING.sm },
});
