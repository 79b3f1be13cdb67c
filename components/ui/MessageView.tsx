import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Text } from './Text';

type Props = {
  icon: IconName;
  title: string;
  message: string;
  /** True on the screen background or over video, false on a card or sheet. */
  isOnBackground?: boolean;
  /** Buttons that say what to do next. */
  children?: ReactNode;
};

/** An empty or error state. */
export function MessageView({
  icon,
  title,
  message,
  isOnBackground = false,
  children,
}: Props): ReactElement {
  return (
    <View style={styles.container}>
      <IconBadge
        icon={icon}
        size={80}
        color={isOnBackground ? 'cream' : 'accentText'}
        fill={isOnBackground ? 'onBackgroundFill' : 'accentTint'}
      />
      <Text
        variant="heading"
        role="heading"
        color={isOnBackground ? 'white' : 'text'}
        align="center"
      >
        {title}
      </Text>
      <Text color={isOnBackground ? 'onBackgroundMuted' : 'textMuted'} align="center">
        {message}
      </Text>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md, paddingVertical: SPACING.lg, paddingHorizontal: SPACING.sm },
  actions: { gap: SPACING.sm, marginTop: SPACING.md },
});
