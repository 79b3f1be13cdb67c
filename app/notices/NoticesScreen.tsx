import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { NavigationHeader } from '@/components/ui/NavigationHeader';
import { ScreenBackground } from '@/components/ui/ScreenBackground';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useLocalization } from '@/hooks/useLocalization';
import { useScreenPadding } from '@/hooks/useScreenPadding';

import noticeList from './notices.json';

/** Fills the tallest phone. */
const INITIAL_ROW_COUNT = 14;

function NoticeRow({ notice }: { notice: (typeof noticeList.notices)[number] }): ReactElement {
  const navigation = useNavigation();
  const colors = useColors();
  return (
    <Touchable
      label={`${notice.name}, ${notice.license}`}
      onPress={() => navigation.navigate('License', notice)}
      style={[styles.row, { borderColor: colors.divider }]}
    >
      <View style={styles.rowText}>
        <Text variant="bodyStrong">{notice.name}</Text>
        <Text variant="caption" color="textMuted">
          {notice.license}
        </Text>
      </View>
      <Icon name="chevron-right" color="textMuted" size={18} />
    </Touchable>
  );
}

/** `npm run notices` generates the list. */
export function NoticesScreen(): ReactElement {
  const padding = useScreenPadding();
  const { t } = useLocalization();
  return (
    <ScreenBackground>
      <Sheet style={{ marginTop: padding.top }}>
        <NavigationHeader title={t('settings.notices.title')} />
        <FlatList
          data={noticeList.notices}
          keyExtractor={({ name }) => name}
          renderItem={({ item }) => <NoticeRow notice={item} />}
          initialNumToRender={INITIAL_ROW_COUNT}
          ListHeaderComponent={
            <Text color="textMuted" style={styles.introduction}>
              {t('settings.notices.introduction')}
            </Text>
          }
          contentContainerStyle={[styles.content, { paddingBottom: padding.bottom }]}
        />
      </Sheet>
    </ScreenBackground>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.xl },
  introduction: { paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  rowText: { flex: 1 },
});
