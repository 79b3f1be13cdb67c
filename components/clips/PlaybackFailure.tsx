import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { MessageView } from '@/components/ui/MessageView';
import { useLocalization } from '@/hooks/useLocalization';
import { formatClipTime, getClipName } from '@/lib/clips/clipText';
import type { Clip } from '@/lib/history/types';

import { useHasClipFile } from './useHasClipFile';

type Props = { clip: Clip; onRetry: () => void };

export function PlaybackFailure({ clip, onRetry }: Props): ReactElement {
  const navigation = useNavigation();
  const localization = useLocalization();
  const { t } = localization;
  const hasFile = useHasClipFile(clip);
  const clipText = `${getClipName(clip, localization)}\n${formatClipTime(clip, localization)}`;
  const cause = hasFile ? 'failed' : 'missing';

  return (
    <View style={styles.container}>
      <MessageView
        icon="video-off"
        title={t(`clips.playback.${cause}Title`)}
        message={`${clipText}\n\n${t(`clips.playback.${cause}Message`)}`}
        isOnBackground
      >
        {hasFile && <Button variant="cream" label={t('common.retry')} onPress={onRetry} />}
        <Button
          variant="translucent"
          label={t('common.close')}
          onPress={() => navigation.goBack()}
        />
      </MessageView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center' },
});
