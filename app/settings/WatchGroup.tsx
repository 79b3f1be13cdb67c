import type { ReactElement } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import { useIsWatchLinked } from '@/hooks/useWatchLink';

import { SettingsGroup } from './SettingsGroup';
import { SwitchRow } from './SwitchRow';
import { useSetting } from './useSetting';
import { ValueRow } from './ValueRow';

export function WatchGroup(): ReactElement {
  const { t } = useLocalization();
  const [isAssistOn, setIsAssistOn] = useSetting('watchAssist');
  const isLinked = useIsWatchLinked();

  return (
    <SettingsGroup title={t('settings.groups.watch')}>
      <SwitchRow
        icon="watch"
        tint="success"
        title={t('settings.watch.assistance')}
        description={t('settings.watch.assistanceDescription')}
        isOn={isAssistOn}
        onChange={setIsAssistOn}
      />
      <ValueRow
        icon="link"
        tint={isLinked ? 'success' : 'textMuted'}
        title={t('settings.watch.connection')}
        value={t(isLinked ? 'settings.watch.linked' : 'settings.watch.notLinked')}
        description={isLinked ? undefined : t('settings.watch.linkHelp')}
      />
    </SettingsGroup>
  );
}
