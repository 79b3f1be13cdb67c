import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useLocalization } from '@/hooks/useLocalization';

import { ActionRow } from './ActionRow';
import { DiagnosticsExportRow } from './DiagnosticsExportRow';
import { SettingsGroup } from './SettingsGroup';
import { SwitchRow } from './SwitchRow';
import { useSetting } from './useSetting';

export function DataGroup(): ReactElement {
  const navigation = useNavigation();
  const { t } = useLocalization();
  const [isOptedIn, setIsOptedIn] = useSetting('diagnosticsOptIn');

  return (
    <SettingsGroup title={t('settings.groups.data')} footer={t('settings.diagnostics.footer')}>
      <ActionRow
        icon="archive"
        tint="success"
        title={t('storage.backup.title')}
        description={t('settings.backupDescription')}
        onPress={() => navigation.navigate('Backup')}
      />
      <SwitchRow
        icon="activity"
        tint="warning"
        title={t('settings.diagnostics.title')}
        description={t('settings.diagnostics.description')}
        isOn={isOptedIn}
        onChange={setIsOptedIn}
      />
      {isOptedIn && <DiagnosticsExportRow />}
    </SettingsGroup>
  );
}
