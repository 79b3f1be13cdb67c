import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ClipVideo } from '@/components/clips/ClipVideo';
import { PlaybackControls } from '@/components/clips/PlaybackControls';
import { PlaybackFailure } from '@/components/clips/PlaybackFailure';
import { useClipPlayer, usePlaybackValue, useSyncedPlayback } from '@/components/clips/usePlayback';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useLocalization } from '@/hooks/useLocalization';
import { getClipName } from '@/lib/clips/clipText';
import { canAlignOnPunch } from '@/lib/clips/timeline';
import type { Clip } from '@/lib/history/types';

import { OffsetStepper } from './OffsetStepper';

type Props = { leftClip: Clip; rightClip: Clip; onRetry: () => void };

export function Comparison({ leftClip, rightClip, onRetry }: Props): ReactElement {
  const localization = useLocalization();
  const { t, formatDate } = localization;
  const leftPlayer = useClipPlayer(leftClip);
  const rightPlayer = useClipPlayer(rightClip);
  const tracks = [
    { side: 'left' as const, clip: leftClip, player: leftPlayer },
    { side: 'right' as const, clip: rightClip, player: rightPlayer },
  ];
  const playback = useSyncedPlayback(tracks);
  const isLoaded = usePlaybackValue(playback, (state) => state.isLoaded);
  const offsetsMs = usePlaybackValue(playback, (state) => state.offsetsMs);
  const failedTrackIndex = usePlaybackValue(playback, (state) => state.failedTrackIndex);

  if (failedTrackIndex !== null) {
    return <PlaybackFailure clip={tracks[failedTrackIndex]!.clip} onRetry={onRetry} />;
  }

  return (
    <>
      <View style={[styles.row, styles.videos]}>
        {tracks.map(({ side, player }) => (
          <ClipVideo key={side} player={player} isLoaded={isLoaded} style={styles.column} />
        ))}
      </View>
      <View style={styles.row}>
        {tracks.map(({ side, clip }) => (
          <View key={side} style={styles.column}>
            <Text variant="bodyStrong" color="white" numberOfLines={1} style={styles.caption}>
              {getClipName(clip, localization)}
            </Text>
            <Text
              variant="caption"
              color="onBackgroundMuted"
              maxFontSizeMultiplier={1.6}
              style={styles.caption}
            >
              {formatDate(new Date(clip.createdAt), 'medium')}
            </Text>
          </View>
        ))}
      </View>
      <View style={styles.row}>
        {tracks.map(({ side }, index) => (
          <OffsetStepper
            key={side}
            side={side}
            offsetMs={offsetsMs[index]!}
            onChange={(changeMs) => playback.changeOffset(index, changeMs)}
          />
        ))}
      </View>
      <View style={styles.note}>
        <Text variant="caption" color="onBackgroundMuted" align="center">
          {t(
            `clips.compare.${canAlignOnPunch([leftClip, rightClip]) ? 'offsetHint' : 'unaligned'}`,
          )}
        </Text>
      </View>
      <PlaybackControls playback={playback} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  column: { flex: 1 },
  // The videos take the free height first. Past this maximum, the crop would cut off the arms.
  videos: { flexGrow: 100, minHeight: 180, maxHeight: 380 },
  caption: { paddingHorizontal: SPACING.xs },
  note: { flexGrow: 1 },
});
