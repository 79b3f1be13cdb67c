import type { ComponentProps, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { GoalPicker } from '@/components/GoalPicker';
import { Card } from '@/components/ui/Card';
import { SCREEN_GUTTER, SPACING } from '@/constants/theme';

import { PanelHeading } from './PanelHeading';

export function GoalPanel(pickerProps: ComponentProps<typeof GoalPicker>): ReactElement {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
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
});
