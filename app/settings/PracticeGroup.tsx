import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useLocalization } from '@/hooks/useLocalization';

import { ActionRow } from './ActionRow';
import { ChoiceRow } from './ChoiceRow';
import { DailyGoalRow } from './DailyGoalRow';
import { SettingsGroup } from './SettingsGroup';
import { SwitchRow } from './SwitchRow';
import { useSetting } from './useSetting';

export function PracticeGroup(): ReactElement {
  const navigation = useNavigation();
  const { t } = useLocalization();
  const [isSoundOn, setIsSoundOn] = useSetting('soundOn');
  const [isVoiceOn, setIsVoiceOn] = useSetting('voiceOn');
  const [defaultCamera, setDefaultCamera] = useSetting('defaultCamera');

  return (
    <SettingsGroup title={t('settings.groups.practice')}>
      <DailyGoalRow />
      <SwitchRow
        icon="volume-2"
        tint="violet"
        title={t('settings.sounds.title')}
        description={t('settings.sounds.description')}
        isOn={isSoundOn}
        onChange={setIsSoundOn}
      />
      <SwitchRow
        icon="message-circle"
        tint="violet"
        title={t('settings.voice.title')}
        description={t('settings.voice.description')}
        isOn={isVoiceOn}
        onChange={setIsVoiceOn}
      />
      <ChoiceRow
        icon="camera"
        tint="blue"
        title={t('settings.camera.title')}
        options={[
          { value: 'front', label: t('settings.camera.front') },
          { value: 'rear', label: t('settings.camera.rear') },
        ]}
        selectedValue={defaultCamera}
        onChange={setDefaultCamera}
      />
      <ActionRow
        icon="smartphone"
        tint="blue"
        title={t('settings.placementGuide')}
        onPress={() => navigation.navigate('PlacementGuide')}
      />
    </SettingsGroup>
  );
}
