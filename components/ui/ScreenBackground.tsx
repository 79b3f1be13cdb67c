import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useColors } from '@/hooks/useColors';

export function ScreenBackground({ children }: { children?: ReactNode }): ReactElement {
  const colors = useColors();
  return (
    <LinearGradient colors={[colors.background, colors.backgroundEnd]} style={styles.screen}>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
