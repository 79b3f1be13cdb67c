import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';

import { useLocalization } from '@/hooks/useLocalization';

import { ActionRow } from './ActionRow';
import { SettingsGroup } from './SettingsGroup';
import { ValueRow } from './ValueRow';

export function AboutGroup(): ReactElement {
  const navigation = useNavigation();
  const { t } = useLocalization();

  return (
    <SettingsGroup title={t('settings.groups.about')}>
      <ActionRow
        icon="shield"
        tint="blue"
        title={t('settings.privacy.title')}
        onPress={() => navigation.navigate('Privacy')}
      />
      <ActionRow
        icon="file-text"
        tint="violet"
        title={t('settings.notices.title')}
        onPress={() => navigation.navigate('Notices')}
      />
      <ValueRow
        icon="info"
        tint="textMuted"
        title={t('settings.version')}
        value={Constants.expoConfig?.version}
      />
    </SettingsGroup>
  );
}
