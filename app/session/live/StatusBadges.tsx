import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Pill';
import { RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useLocalization } from '@/hooks/useLocalization';

import { TRACKING_COLORS, type TrackingState } from './trackingState';

type Props = {
  /** Null while the camera is off. */
  trackingState: TrackingState | null;
  isWatchLinked: boolean;
};

export function StatusBadges({ trackingState, isWatchLinked }: Props): ReactElement {
  const colors = useColors();
  const { t } = useLocalization();
  const watchLabel = t(`session.live.watch.${isWatchLinked ? 'linked' : 'notLinked'}`);
  const watchColor = isWatchLinked ? 'white' : 'onBackgroundMuted';

  return (
    <View style={styles.row}>
      {trackingState ? (
        <Pill
          fill="videoControl"
          label={t(`session.live.tracking.${trackingState}`)}
          icon={
            <View
              style={[styles.dot, { backgroundColor: colors[TRACKING_COLORS[trackingState]] }]}
            />
          }
        />
      ) : (
        <View />
      )}
      <Pill
        fill="videoControl"
        color={watchColor}
        label={watchLabel}
        accessibilityLabel={t('session.live.watch.label', { state: watchLabel })}
        icon={<Icon name="watch" color={watchColor} size={16} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.sm },
  dot: { width: 10, height: 10, borderRadius: RADIUS.pill },
});
