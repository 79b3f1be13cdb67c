import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useLocalization } from '@/hooks/useLocalization';

export function StartSessionButton(): ReactElement {
  const navigation = useNavigation();
  const { t } = useLocalization();
  return (
    <Button
      icon="play"
      label={t('calendar.startSession')}
      onPress={() => navigation.navigate('Session')}
    />
  );
}
