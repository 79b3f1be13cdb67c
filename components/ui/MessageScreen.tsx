import type { ComponentProps, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SCREEN_GUTTER } from '@/constants/theme';
import { useScreenPadding } from '@/hooks/useScreenPadding';

import { MessageView } from './MessageView';
import { ScreenBackground } from './ScreenBackground';

/** An error state that takes the whole screen. */
export function MessageScreen(
  props: Omit<ComponentProps<typeof MessageView>, 'isOnBackground'>,
): ReactElement {
  const padding = useScreenPadding();
  return (
    <ScreenBackground>
      <ScrollView
        contentContainerStyle={[
          styles.content,
          { paddingTop: padding.top, paddingBottom: padding.bottom },
        ]}
      >
        <MessageView {...props} isOnBackground />
      </ScrollView>
    </ScreenBackground>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SCREEN_GUTTER },
});
