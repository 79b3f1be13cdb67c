import { type ComponentProps, type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { MessageView } from '@/components/ui/MessageView';
import { SheetScreen } from '@/components/ui/SheetScreen';
import { useLocalization } from '@/hooks/useLocalization';

/** The outcome of an import, centred on the sheet and announced when it appears. */
export function ImportMessage(props: ComponentProps<typeof MessageView>): ReactElement {
  const { t } = useLocalization();
  useEffect(() => AccessibilityInfo.announceForAccessibility(props.title), [props.title]);
  return (
    <SheetScreen title={t('storage.backup.title')}>
      <View style={styles.content}>
        <MessageView {...props} />
      </View>
    </SheetScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
});
