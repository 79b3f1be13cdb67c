import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { RootScreenProps } from '@/app/navigation/routes';
import { Card } from '@/components/ui/Card';
import { SheetScreen } from '@/components/ui/SheetScreen';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';

import noticeList from './notices.json';

export function LicenseScreen({ route }: RootScreenProps<'License'>): ReactElement {
  const { name, license, copyright, textIndex } = route.params;
  const paragraphs = noticeList.licenseTexts[textIndex]?.split('\n\n');
  return (
    <SheetScreen title={license}>
      <Card fill="subtleFill" style={styles.holder}>
        <Text variant="headline">{name}</Text>
        {copyright ? <Text color="textMuted">{copyright}</Text> : null}
      </Card>
      {paragraphs?.map((paragraph, index) => (
        <Text key={index} selectable style={styles.paragraph}>
          {paragraph}
        </Text>
      ))}
    </SheetScreen>
  );
}

const styles = StyleSheet.create({
  holder: { gap: SPACING.xs },
  paragraph: { paddingHorizontal: SPACING.xs },
});
