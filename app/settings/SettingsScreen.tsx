import type { ReactElement } from 'react';

import { TabScreen } from '@/components/ui/TabScreen';
import { useLocalization } from '@/hooks/useLocalization';

import { AboutGroup } from './AboutGroup';
import { DataGroup } from './DataGroup';
import { DisplayGroup } from './DisplayGroup';
import { PracticeGroup } from './PracticeGroup';
import { ResetRow } from './ResetRow';
import { SettingsGroup } from './SettingsGroup';
import { WatchGroup } from './WatchGroup';

export function SettingsScreen(): ReactElement {
  const { t } = useLocalization();
  return (
    <TabScreen overline={t('settings.overline')} title={t('common.tabs.Settings')}>
      <PracticeGroup />
      <WatchGroup />
      <DisplayGroup />
      <DataGroup />
      <AboutGroup />
      <SettingsGroup>
        <ResetRow />
      </SettingsGroup>
    </TabScreen>
  );
}
