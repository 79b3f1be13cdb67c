import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useLocalization } from '@/hooks/useLocalization';
import type { SyncedPlayback } from '@/lib/clips/syncedPlayback';

import { Scrubber } from './Scrubber';
import { usePlaybackValue } from './usePlayback';

const HALF_SPEED = 0.5;
const PLAY_BUTTON_SIZE = 72;
const SIDE_BUTTON_SIZE = 56;

export function PlaybackControls({ playback }: { playback: SyncedPlayback }): ReactElement {
  const colors = useColors();
  const { t, formatNumber } = useLocalization();
  const isPlaying = usePlaybackValue(playback, (state) => state.isPlaying);
  const isHalfSpeed = usePlaybackValue(playback, (state) => state.speed === HALF_SPEED);

  return (
    <View>
      <Scrubber playback={playback} />
      <View style={styles.buttons}>
        <IconButton
          icon="skip-back"
          label={t('clips.playback.restart')}
          variant="translucent"
          size={SIDE_BUTTON_SIZE}
          onPress={playback.restart}
        />
        <IconButton
          icon={isPlaying ? 'pause' : 'play'}
          label={t(isPlaying ? 'clips.playback.pause' : 'clips.playback.play')}
          variant="cream"
          size={PLAY_BUTTON_SIZE}
          onPress={isPlaying ? playback.pause : playback.play}
        />
        <Touchable
          role="switch"
          label={t('clips.playback.halfSpeed')}
          aria-checked={isHalfSpeed}
          onPress={() => playback.setSpeed(isHalfSpeed ? 1 : HALF_SPEED)}
          style={[
            styles.speedButton,
            { backgroundColor: isHalfSpeed ? colors.gold : colors.onBackgroundFill },
          ]}
        >
          <Text
            variant="bodyStrong"
            color={isHalfSpeed ? 'ink' : 'white'}
            maxFontSizeMultiplier={1.3}
          >
            {`${formatNumber(HALF_SPEED)}×`}
          </Text>
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxl,
    paddingBottom: SPACING.xs,
  },
  speedButton: {
    width: SIDE_BUTTON_SIZE,
    height: SIDE_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
