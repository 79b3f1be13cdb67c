import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Image, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useLocalization } from '@/hooks/useLocalization';
import { describeClip } from '@/lib/clips/clipText';
import type { Clip } from '@/lib/history/types';

import { useHasClipFile } from './useHasClipFile';
import { useThumbnailUri } from './useThumbnailUri';

type Props = {
  clip: Clip;
  /** For a list row: a smaller play mark, and no caption on a missing file. */
  isCompact?: boolean;
  /** Sets the size. */
  style?: StyleProp<ViewStyle>;
};

/** The frame of the first punch, which opens the player. */
export function ClipThumbnail({ clip, isCompact = false, style }: Props): ReactElement {
  const navigation = useNavigation();
  const colors = useColors();
  const localization = useLocalization();
  const { t } = localization;
  const hasFile = useHasClipFile(clip);
  const thumbnailUri = useThumbnailUri(clip);

  if (!hasFile) {
    return (
      <View style={[styles.frame, styles.missing, { backgroundColor: colors.subtleFill }, style]}>
        <Icon name="video-off" color="textMuted" size={22} />
        {!isCompact && (
          <Text variant="caption" color="textMuted" align="center" maxFontSizeMultiplier={1.3}>
            {t('clips.fileMissing')}
          </Text>
        )}
      </View>
    );
  }

  return (
    <Touchable
      label={t('clips.playClip', { clip: describeClip(clip, localization) })}
      onPress={() => navigation.navigate('ClipPlayer', { clipId: clip.id })}
      style={[styles.frame, { backgroundColor: colors.indigoLight }, style]}
    >
      {thumbnailUri && <Image source={{ uri: thumbnailUri }} style={styles.image} aria-hidden />}
      {!thumbnailUri && isCompact && <Icon name="film" color="onBackgroundMuted" size={22} />}
      <View
        style={[
          styles.playMark,
          isCompact && styles.compactPlayMark,
          { backgroundColor: colors.scrim },
        ]}
      >
        <Icon name="play" color="white" size={isCompact ? 12 : 18} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.button,
    overflow: 'hidden',
  },
  missing: { gap: SPACING.sm, padding: SPACING.xs },
  image: { position: 'absolute', width: '100%', height: '100%' },
  playMark: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    // Centres the triangle optically.
    paddingLeft: 2,
    borderRadius: RADIUS.pill,
  },
  compactPlayMark: {
    position: 'absolute',
    right: SPACING.xs,
    bottom: SPACING.xs,
    width: 24,
    height: 24,
  },
});
