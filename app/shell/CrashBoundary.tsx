import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { Button } from '@/components/ui/Button';
import { MessageScreen } from '@/components/ui/MessageScreen';
import { useLocalization } from '@/hooks/useLocalization';
import { recordDiagnostic } from '@/store/diagnostics';
import { useAppDispatch } from '@/store/hooks';
import { filePendingSession } from '@/store/pendingSession';

function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useLocalization();
  return (
    <MessageScreen
      icon="alert-triangle"
      title={t('common.crash.title')}
      message={t('common.crash.message')}
    >
      <Button variant="cream" label={t('common.retry')} onPress={() => resetErrorBoundary()} />
    </MessageScreen>
  );
}

/** A retry restarts the app at Practice, so it first files the session that was in progress. */
export function CrashBoundary({ children }: { children: ReactNode }): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <ErrorBoundary
      FallbackComponent={CrashScreen}
      onError={() => dispatch(recordDiagnostic('renderFailed'))}
      onReset={() => void dispatch(filePendingSession())}
    >
      {children}
    </ErrorBoundary>
  );
}
