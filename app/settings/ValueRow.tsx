import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type RowContent, RowLayout } from '@/components/ui/RowLayout';

/** A read-only row, which a screen reader reads as one item. */
export function ValueRow(content: RowContent): ReactElement {
  return (
    <View accessible>
      <RowLayout {...content} />
    </View>
  );
}
