import type { ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

import { Text } from './Text';

type Props = Omit<TextInputProps, 'style'> & { label: string; errorMessage?: string | null };

export function TextField({ label, errorMessage, ...inputProps }: Props): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.field}>
      <Text variant="caption" color="textMuted" weight="600" aria-hidden>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.textMuted}
        {...inputProps}
        style={[
          styles.input,
          {
            color: colors.text,
            backgroundColor: colors.subtleFill,
            borderColor: errorMessage ? colors.error : colors.accentFill,
          },
        ]}
      />
      {errorMessage ? (
        <Text variant="caption" color="error" role="alert" aria-live="polite">
          {errorMessage}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  input: {
    minHeight: 52,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
    fontFamily: 'Inter600',
    fontSize: 18,
  },
});
