import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { ScreenBackground } from '@/components/ui/ScreenBackground';
import { Spinner } from '@/components/ui/Spinner';
import { useLocalization } from '@/hooks/useLocalization';

/** Continues the splash screen, whose image has the same size and position. */
export function LoadingScreen(): ReactElement {
  const { t } = useLocalization();
  return (
    <ScreenBackground>
      <View style={styles.content}>
        <Image source={require('@/assets/images/splash.png')} style={styles.mark} aria-hidden />
        <Spinner color="cream" label={t('common.loading')} style={styles.spinner} />
      </View>
    </ScreenBackground>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  mark: { width: 160, height: 160 },
  spinner: { position: 'absolute', bottom: '22%' },
});
