import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type RowContent, RowLayout } from '@/components/ui/RowLayout';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SPACING } from '@/constants/theme';

type Props<Value> = RowContent & {
  options: { value: Value; label: string }[];
  selectedValue: Value;
  onChange: (value: Value) => void;
};

export function ChoiceRow<Value extends string>({
  options,
  selectedValue,
  onChange,
  ...content
}: Props<Value>): ReactElement {
  return (
    <View>
      <RowLayout {...content} />
      <View style={styles.control}>
        <SegmentedControl
          label={content.title}
          options={options}
          value={selectedValue}
          onChange={onChange}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  control: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
