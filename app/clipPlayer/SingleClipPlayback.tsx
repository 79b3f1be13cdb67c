import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ClipVideo } from '@/components/clips/ClipVideo';
import { PlaybackControls } from '@/components/clips/PlaybackControls';
import { PlaybackFailure } from '@/components/clips/PlaybackFailure';
import { useClipPlayer, usePlaybackValue, useSyncedPlayback } from '@/components/clips/usePlayback';
import { Text } from '@/components/ui/Text';
import { useLocalization } from '@/hooks/useLocalization';
import { formatClipTime } from '@/lib/clips/clipText';
import type { Clip } from '@/lib/history/types';

type Props = { clip: Clip; onRetry: () => void };

export function SingleClipPlayback({ clip, onRetry }: Props): ReactElement {
  const localization = useLocalization();
  const player = useClipPlayer(clip);
  const playback = useSyncedPlayback([{ clip, player }]);
  const isLoaded = usePlaybackValue(playback, (state) => state.isLoaded);
  const hasFailed = usePlaybackValue(playback, (state) => state.failedTrackIndex !== null);

  if (hasFailed) return <PlaybackFailure clip={clip} onRetry={onRetry} />;

  return (
    <>
      <View style={styles.stage}>
        <ClipVideo player={player} isLoaded={isLoaded} style={styles.video} />
      </View>
      <Text variant="caption" color="onBackgroundMuted" align="center">
        {formatClipTime(clip, localization)}
      </Text>
      <PlaybackControls playback={playback} />
    </>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, minHeight: 200, alignItems: 'center' },
  video: { position: 'absolute', height: '100%', maxWidth: '100%', aspectRatio: 9 / 16 },
});
