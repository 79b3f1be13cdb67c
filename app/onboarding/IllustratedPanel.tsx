import { memo, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { CameraIllustration } from '@/components/illustrations/CameraIllustration';
import { PlacementIllustration } from '@/components/illustrations/PlacementIllustration';
import { PrivacyIllustration } from '@/components/illustrations/PrivacyIllustration';
import { ZeroPoseIllustration } from '@/components/illustrations/ZeroPoseIllustration';
import { SCREEN_GUTTER, SPACING } from '@/constants/theme';

import { PanelHeading } from './PanelHeading';

const ILLUSTRATIONS = {
  placement: PlacementIllustration,
  zeroPose: ZeroPoseIllustration,
  privacy: PrivacyIllustration,
  camera: CameraIllustration,
};

type Props = { topic: keyof typeof ILLUSTRATIONS };

/**
 * The illustration takes the height that the text leaves; large text scrolls. Memoised, because a
 * change of page in mid-swipe would otherwise render every panel's SVG paths again.
 */
export const IllustratedPanel = memo(function IllustratedPanel({ topic }: Props): ReactElement {
  const Illustration = ILLUSTRATIONS[topic];
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <View style={styles.illustration}>
        <View style={StyleSheet.absoluteFill}>
          <Illustration />
        </View>
      </View>
      <PanelHeading topic={topic} />
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_GUTTER,
  },
  illustration: { flexGrow: 1, minHeight: 220, maxHeight: 400 },
});
