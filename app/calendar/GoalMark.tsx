import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

export function GoalMark({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  return <View style={[styles.mark, { backgroundColor: useColors().goalMark }, style]} />;
}

const styles = StyleSheet.create({
  mark: { width: 6, height: 6, borderRadius: RADIUS.pill },
});
