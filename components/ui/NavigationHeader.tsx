import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SCREEN_GUTTER, SPACING } from '@/constants/theme';
import { useLocalization } from '@/hooks/useLocalization';

import { IconButton } from './IconButton';
import { Text } from './Text';

type Props = {
  title: string;
  /** `back` for a screen that was pushed, `close` for one that slid up. */
  dismissal?: 'back' | 'close';
  /** True on a black video screen. */
  isOnBackground?: boolean;
};

export function NavigationHeader({
  title,
  dismissal = 'back',
  isOnBackground = false,
}: Props): ReactElement {
  const navigation = useNavigation();
  const { t } = useLocalization();
  return (
    <View style={styles.header}>
      <IconButton
        icon={dismissal === 'back' ? 'chevron-left' : 'x'}
        label={t(`common.${dismissal}`)}
        variant={isOnBackground ? 'translucent' : 'onCard'}
        onPress={() => navigation.goBack()}
      />
      <Text
        variant="headline"
        role="heading"
        color={isOnBackground ? 'white' : 'text'}
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SCREEN_GUTTER,
    paddingVertical: SPACING.md,
  },
  title: { flex: 1, marginRight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.sm },
});
