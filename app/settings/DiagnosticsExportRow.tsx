import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Callout } from '@/components/ui/Callout';
import { SPACING } from '@/constants/theme';
import { useFileExport } from '@/hooks/useFileExport';
import { useLocalization } from '@/hooks/useLocalization';
import { exportDiagnostics, selectDiagnosticsQueueLength } from '@/store/diagnostics';
import { useAppSelector } from '@/store/hooks';

import { ActionRow } from './ActionRow';
import { ValueRow } from './ValueRow';

export function DiagnosticsExportRow(): ReactElement {
  const { t } = useLocalization();
  const queueLength = useAppSelector(selectDiagnosticsQueueLength);
  const { status, exportFile } = useFileExport(exportDiagnostics);

  if (queueLength === 0) {
    return <ValueRow icon="inbox" tint="textMuted" title={t('settings.diagnostics.empty')} />;
  }
  return (
    <View>
      <ActionRow
        icon="inbox"
        tint="warning"
        title={t('settings.diagnostics.export')}
        value={t('settings.diagnostics.eventCount', { count: queueLength })}
        trailingIcon="share"
        isDisabled={status === 'exporting'}
        onPress={exportFile}
      />
      {status === 'failed' && (
        <View style={styles.failure}>
          <Callout tone="error" message={t('storage.exportFailed')} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  failure: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
