import type { ComponentProps, ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { GoalPicker } from '@/components/GoalPicker';
import { GoalIllustration } from '@/components/illustrations/GoalIllustration';
import { Card } from '@/components/ui/Card';
import { SCREEN_GUTTER, SPACING } from '@/constants/theme';
import { useLayoutSize } from '@/hooks/useLayoutSize';

import { PanelHeading } from './PanelHeading';

/** On a small phone, or above the keyboard, the picker needs all the height. */
const MIN_HEIGHT_FOR_ILLUSTRATION = 560;

export function GoalPanel(pickerProps: ComponentProps<typeof GoalPicker>): ReactElement {
  const [{ height }, handleLayout] = useLayoutSize();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      onLayout={handleLayout}
      contentContainerStyle={styles.content}
    >
      {height >= MIN_HEIGHT_FOR_ILLUSTRATION && (
        <View style={styles.illustration}>
          <GoalIllustration />
        </View>
      )}
      <PanelHeading topic="goal" />
      <Card>
        <GoalPicker {...pickerProps} />
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.xl,
    paddingHorizontal: SCREEN_GUTTER,
  },
  illustration: { height: 200 },
});
