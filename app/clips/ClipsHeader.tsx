import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Pill';
import { TabHeader } from '@/components/ui/TabHeader';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useLocalization } from '@/hooks/useLocalization';
import { formatByteCount } from '@/lib/clips/clipText';

type Props = { clipCount: number; usedBytes: number | null };

export function ClipsHeader({ clipCount, usedBytes }: Props): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const size = usedBytes !== null && clipCount > 0 && formatByteCount(usedBytes, localization);

  return (
    <View style={styles.header}>
      <TabHeader
        overline={clipCount > 0 ? t('clips.count', { count: clipCount }) : t('clips.overline')}
        title={t('clips.title')}
        accessory={
          size && (
            <Pill
              label={t('clips.spaceUsed', { size })}
              icon={<Icon name="smartphone" color="white" size={16} />}
            />
          )
        }
      />
      {clipCount > 1 && (
        <Text color="onBackgroundMuted" style={styles.hint}>
          {t('clips.selection.hint')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.md },
  hint: { paddingHorizontal: SPACING.xs },
});
