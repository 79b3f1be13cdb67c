import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FittedNumber } from '@/components/ui/FittedNumber';
import { Icon } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useLocalization } from '@/hooks/useLocalization';
import { getOriginalCount } from '@/lib/history/sessionMetrics';
import type { Session } from '@/lib/history/types';

export function SessionHeadline({ session }: { session: Session }): ReactElement {
  const { t, formatDate } = useLocalization();
  const [{ width }, handleLayout] = useLayoutSize();
  const count = session.correctedCount;

  return (
    <View style={styles.headline} onLayout={handleLayout}>
      <Text variant="overline" color="textMuted" align="center">
        {formatDate(parseISO(session.localDate), 'full')}
      </Text>
      <FittedNumber
        value={count}
        maxWidth={width - 2 * SPACING.lg}
        maxFontSize={72}
        color="accentText"
        accessibilityLabel={t('common.punches', { count })}
      />
      {session.edited && (
        <Pill
          label={t('calendar.detail.editedFrom', { originalCount: getOriginalCount(session) })}
          icon={<Icon name="edit-2" color="accentText" size={14} />}
          fill="accentTint"
          color="accentText"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { alignItems: 'center', gap: SPACING.xs, paddingBottom: SPACING.xs },
});
