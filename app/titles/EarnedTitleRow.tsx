import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Emblem } from '@/components/titles/Emblem';
import { RewardCard } from '@/components/titles/RewardCard';
import { TitleName } from '@/components/titles/TitleName';
import { IconBadge } from '@/components/ui/IconBadge';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { TitleDefinition } from '@/constants/titles';
import { useLocalization } from '@/hooks/useLocalization';

import { ROW_EMBLEM_SIZE, rowStyles } from './rowStyles';

type Props = {
  title: TitleDefinition;
  earnedAt: string;
  isShareTitle: boolean;
  onPress: () => void;
};

export function EarnedTitleRow({ title, earnedAt, isShareTitle, onPress }: Props): ReactElement {
  const { t, formatDate } = useLocalization();
  const name = t(`titles.names.${title.id}`);
  const requirement = t(`titles.requirement.${title.kind}`, { count: title.threshold });
  const date = formatDate(parseISO(earnedAt), 'medium');
  const labelKey = isShareTitle ? 'titles.sharedLabel' : 'titles.earnedLabel';

  return (
    <Touchable label={t(labelKey, { name, requirement, date })} onPress={onPress}>
      <RewardCard style={rowStyles.row}>
        <Emblem titleId={title.id} size={ROW_EMBLEM_SIZE} variant="earned" />
        <View style={rowStyles.details}>
          <TitleName titleId={title.id} />
          <Text variant="caption" color="textMuted">
            {requirement}
          </Text>
          <Text variant="caption" color="rewardText" weight="600">
            {t('titles.earnedOn', { date })}
          </Text>
        </View>
        {isShareTitle && (
          <IconBadge icon="share" size={30} color="onAccentFill" fill="accentFill" />
        )}
      </RewardCard>
    </Touchable>
  );
}
