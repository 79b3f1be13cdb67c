import { type VideoPlayer, VideoView } from 'expo-video';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Spinner } from '@/components/ui/Spinner';
import { RADIUS } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useLocalization } from '@/hooks/useLocalization';

type Props = { player: VideoPlayer; isLoaded: boolean; style: StyleProp<ViewStyle> };

export function ClipVideo({ player, isLoaded, style }: Props): ReactElement {
  const colors = useColors();
  const { t } = useLocalization();
  return (
    <View style={[styles.frame, { backgroundColor: colors.videoPanel }, style]}>
      <VideoView
        player={player}
        contentFit="cover"
        nativeControls={false}
        allowsVideoFrameAnalysis={false}
        playsInline
        // Android's default surface ignores rounded corners.
        surfaceType="textureView"
        style={styles.video}
      />
      {!isLoaded && <Spinner color="white" label={t('common.loading')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center', borderRadius: RADIUS.card, overflow: 'hidden' },
  video: { position: 'absolute', width: '100%', height: '100%' },
});
