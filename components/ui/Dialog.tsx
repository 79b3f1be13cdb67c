import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useScreenPadding } from '@/hooks/useScreenPadding';

import { Card } from './Card';
import { Text } from './Text';

type Props = {
  title: string;
  message?: string;
  /** Shown above the title. */
  illustration?: ReactNode;
  /** Called for Android's back button and the screen reader's escape gesture. */
  onDismiss: () => void;
  /** Fields and buttons. */
  children: ReactNode;
};

/** Open while it is mounted. It stays above the keyboard and scrolls when it does not fit. */
export function Dialog({ title, message, illustration, onDismiss, children }: Props): ReactElement {
  const colors = useColors();
  const padding = useScreenPadding();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { backgroundColor: colors.scrim }]}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            { paddingTop: padding.top, paddingBottom: padding.bottom },
          ]}
        >
          <Card
            onAccessibilityEscape={onDismiss}
            style={[styles.card, { borderColor: colors.divider }]}
          >
            {illustration}
            <Text variant="heading" role="heading" align="center">
              {title}
            </Text>
            {message ? (
              <Text color="textMuted" align="center">
                {message}
              </Text>
            ) : null}
            {children}
          </Card>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1 },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xl,
  },
  card: {
    width: '100%',
    maxWidth: 360,
    gap: SPACING.md,
    padding: SPACING.xl,
    paddingTop: SPACING.xxl,
    borderWidth: StyleSheet.hairlineWidth,
  },
});
