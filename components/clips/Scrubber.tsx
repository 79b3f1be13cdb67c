import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useLocalization } from '@/hooks/useLocalization';
import { formatSeconds } from '@/lib/clips/clipText';
import type { SyncedPlayback } from '@/lib/clips/syncedPlayback';

import { usePlaybackValue } from './usePlayback';

/** The slider runs from 0 to 1. One step is about a frame of the longest clip. */
const SLIDER_STEP = 0.005;

export function Scrubber({ playback }: { playback: SyncedPlayback }): ReactElement {
  const colors = useColors();
  const localization = useLocalization();
  const { timeline, positionMs, isLoaded } = usePlaybackValue(playback, (state) => state);
  const durationMs = timeline.endMs - timeline.startMs;
  const elapsedMs = positionMs - timeline.startMs;
  const elapsedText = formatSeconds(elapsedMs, localization);

  const seekToFraction = (fraction: number): void =>
    playback.seek(timeline.startMs + fraction * durationMs);

  return (
    <View style={styles.scrubber}>
      <Slider
        // The slider's native view does not read `aria-*` props.
        accessibilityLabel={localization.t('clips.playback.position')}
        accessibilityValue={{ text: elapsedText }}
        value={durationMs > 0 ? elapsedMs / durationMs : 0}
        step={SLIDER_STEP}
        disabled={!isLoaded}
        tapToSeek
        onSlidingStart={() => playback.setScrubbing(true)}
        onValueChange={seekToFraction}
        onSlidingComplete={(fraction) => {
          seekToFraction(fraction);
          playback.setScrubbing(false);
        }}
        minimumTrackTintColor={colors.gold}
        maximumTrackTintColor={colors.videoTrack}
        thumbTintColor={colors.white}
        style={styles.slider}
      />
      <View style={styles.times}>
        {[elapsedText, formatSeconds(durationMs, localization)].map((text, index) => (
          <Text key={index} variant="caption" color="onBackgroundMuted" isNumeric>
            {text}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scrubber: { paddingHorizontal: SPACING.sm },
  slider: { height: MIN_TOUCH_SIZE },
  times: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -SPACING.xs,
    pointerEvents: 'none',
  },
});
