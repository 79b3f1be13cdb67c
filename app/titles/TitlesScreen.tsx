import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { type ReactElement, useState } from 'react';

import type { TabParamList } from '@/app/navigation/routes';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TabScreen } from '@/components/ui/TabScreen';
import type { TitleId } from '@/constants/titles';
import { useLocalization } from '@/hooks/useLocalization';
import { useAppSelector } from '@/store/hooks';
import { selectSettings } from '@/store/settings';
import { selectTitleProgress } from '@/store/titles';

import { EarnedTitleRow } from './EarnedTitleRow';
import { LockedTitleRow } from './LockedTitleRow';
import { TitleDialog } from './TitleDialog';

export function TitlesScreen({
  navigation,
  route,
}: BottomTabScreenProps<TabParamList, 'Titles'>): ReactElement {
  const { t } = useLocalization();
  const titleProgress = useAppSelector(selectTitleProgress);
  const shareTitleId = useAppSelector((state) => selectSettings(state).shareTitleId);
  const [selectedTitleId, setSelectedTitleId] = useState<TitleId | null>(null);

  const selectedKind = route.params?.kind ?? 'total';
  const collection = titleProgress.filter(({ title }) => title.kind === selectedKind);
  const selectedProgress = titleProgress.find(({ title }) => title.id === selectedTitleId);
  const earnedCount = titleProgress.filter(({ earnedAt }) => earnedAt !== null).length;

  return (
    <TabScreen
      overline={t('titles.earnedCount', { earnedCount, titleCount: titleProgress.length })}
      title={t('common.tabs.Titles')}
    >
      <SegmentedControl
        isOnBackground
        label={t('titles.collections.label')}
        options={[
          { value: 'total', label: t('titles.collections.total') },
          { value: 'streak', label: t('titles.collections.streak') },
        ]}
        value={selectedKind}
        onChange={(kind) => navigation.setParams({ kind })}
      />
      {collection.map((progress) => {
        const { title, earnedAt } = progress;
        const openDialog = (): void => setSelectedTitleId(title.id);
        return earnedAt ? (
          <EarnedTitleRow
            key={title.id}
            title={title}
            earnedAt={earnedAt}
            isShareTitle={title.id === shareTitleId}
            onPress={openDialog}
          />
        ) : (
          <LockedTitleRow key={title.id} progress={progress} onPress={openDialog} />
        );
      })}
      {selectedProgress && (
        <TitleDialog
          progress={selectedProgress}
          isShareTitle={selectedTitleId === shareTitleId}
          onClose={() => setSelectedTitleId(null)}
        />
      )}
    </TabScreen>
  );
}
