import type { ReactElement } from 'react';

import { useLocalization } from '@/hooks/useLocalization';

import { ChoiceRow } from './ChoiceRow';
import { SettingsGroup } from './SettingsGroup';
import { useSetting } from './useSetting';

export function DisplayGroup(): ReactElement {
  const { t } = useLocalization();
  const [appearance, setAppearance] = useSetting('appearance');
  const [language, setLanguage] = useSetting('language');

  return (
    <SettingsGroup title={t('settings.groups.display')}>
      <ChoiceRow
        icon="moon"
        tint="violet"
        title={t('settings.appearance.title')}
        options={[
          { value: 'system', label: t('settings.system') },
          { value: 'light', label: t('settings.appearance.light') },
          { value: 'dark', label: t('settings.appearance.dark') },
        ]}
        selectedValue={appearance}
        onChange={setAppearance}
      />
      <ChoiceRow
        icon="globe"
        tint="blue"
        title={t('settings.language.title')}
        options={[
          { value: 'system', label: t('settings.system') },
          { value: 'en', label: t('settings.language.en') },
          { value: 'ja', label: t('settings.language.ja') },
        ]}
        selectedValue={language}
        onChange={setLanguage}
      />
    </SettingsGroup>
  );
}
