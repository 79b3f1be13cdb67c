import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SOURCE_ICONS } from '@/components/session/sourceIcons';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useLocalization } from '@/hooks/useLocalization';
import type { Session } from '@/lib/history/types';
import { formatDuration } from '@/lib/localization/formatDuration';

export function SessionRow({ session }: { session: Session }): ReactElement {
  const navigation = useNavigation();
  const colors = useColors();
  const { t, formatDate } = useLocalization();
  const punches = t('common.punches', { count: session.correctedCount });
  const details = [
    formatDate(new Date(session.startedAt), 'time'),
    formatDuration(session.activeDurationMs),
    ...(session.edited ? [t('calendar.edited')] : []),
  ];

  return (
    <Touchable
      label={[punches, t(`calendar.sources.${session.source}`), ...details].join(', ')}
      onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id })}
      style={styles.row}
    >
      <View style={[styles.iconTile, { backgroundColor: colors.accentTint }]}>
        <Icon name={SOURCE_ICONS[session.source]} color="accentText" size={18} />
      </View>
      <View style={styles.texts}>
        <Text variant="bodyStrong">{punches}</Text>
        <Text variant="caption" color="textMuted">
          {details.join(' · ')}
        </Text>
      </View>
      <Icon name="chevron-right" color="textMuted" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  iconTile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  texts: { flex: 1 },
});
