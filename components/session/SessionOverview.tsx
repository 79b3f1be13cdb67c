import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ClipThumbnail } from '@/components/clips/ClipThumbnail';
import { StatisticsRow } from '@/components/ui/StatisticsRow';
import { RADIUS, SPACING } from '@/constants/theme';
import { useLocalization } from '@/hooks/useLocalization';
import { getPunchesPerMinute } from '@/lib/history/sessionMetrics';
import type { Clip, Session } from '@/lib/history/types';
import { formatDuration } from '@/lib/localization/formatDuration';

import { PaceCard } from './PaceCard';

type Props = {
  session: Session;
  clip: Clip | null;
  /** Enlarges the clip and the chart, for a screen with height to spare. */
  isTall?: boolean;
};

/** A session's statistics, clip and pace. */
export function SessionOverview({ session, clip, isTall = false }: Props): ReactElement {
  const { t, formatNumber } = useLocalization();
  const punchesPerMinute = getPunchesPerMinute(session);
  const statistics = [
    { label: t('summary.duration'), value: formatDuration(session.activeDurationMs) },
    {
      label: t('summary.punchesPerMinute'),
      value: punchesPerMinute === null ? '–' : formatNumber(punchesPerMinute),
    },
  ];
  // Only a camera session has tracking gaps for the watch to bridge.
  if (session.source === 'camera') {
    statistics.push({ label: t('summary.fromWatch'), value: formatNumber(session.bridgedCount) });
  }

  return (
    <View style={styles.overview}>
      <StatisticsRow statistics={statistics} />
      <View style={styles.row}>
        {clip && (
          <ClipThumbnail clip={clip} style={[styles.thumbnail, isTall && styles.tallThumbnail]} />
        )}
        <PaceCard session={session} isTall={isTall} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: SPACING.lg },
  row: { flexDirection: 'row', gap: SPACING.md },
  thumbnail: { width: '29%', borderRadius: RADIUS.button },
  tallThumbnail: { width: '35%' },
});
