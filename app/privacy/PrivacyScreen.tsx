import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { MessageView } from '@/components/ui/MessageView';
import { SheetScreen } from '@/components/ui/SheetScreen';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useLocalization } from '@/hooks/useLocalization';

const SECTIONS = [
  {
    heading: 'privacyHeading',
    statements: [
      { name: 'camera', icon: 'camera', tint: 'blue' },
      { name: 'clips', icon: 'film', tint: 'violet' },
      { name: 'sharing', icon: 'share', tint: 'success' },
      { name: 'deletion', icon: 'trash-2', tint: 'error' },
    ],
  },
  {
    heading: 'limitsHeading',
    statements: [
      { name: 'purpose', icon: 'hash', tint: 'blue' },
      { name: 'accuracy', icon: 'edit-2', tint: 'warning' },
      { name: 'safety', icon: 'heart', tint: 'success' },
    ],
  },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useLocalization();
  return (
    <SheetScreen title={t('settings.privacy.title')}>
      <MessageView
        icon="shield"
        title={t('settings.privacy.heading')}
        message={t('settings.privacy.summary')}
      />
      {SECTIONS.map(({ heading, statements }) => (
        <View key={heading} style={styles.section}>
          <Text variant="overline" role="heading" color="textMuted">
            {t(`settings.privacy.${heading}`)}
          </Text>
          {statements.map(({ name, icon, tint }) => (
            <View key={name} accessible style={styles.statement}>
              <IconTile icon={icon} tint={tint} />
              <View style={styles.statementText}>
                <Text variant="bodyStrong">{t(`settings.privacy.${name}.title`)}</Text>
                <Text color="textMuted">{t(`settings.privacy.${name}.text`)}</Text>
              </View>
            </View>
          ))}
        </View>
      ))}
    </SheetScreen>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.lg, paddingHorizontal: SPACING.xs, paddingBottom: SPACING.lg },
  statement: { flexDirection: 'row', gap: SPACING.md },
  statementText: { flex: 1, gap: 2 },
});
