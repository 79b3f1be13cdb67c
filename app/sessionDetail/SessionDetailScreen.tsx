import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RootScreenProps } from '@/app/navigation/routes';
import { SessionOverview } from '@/components/session/SessionOverview';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ScreenBackground } from '@/components/ui/ScreenBackground';
import { SheetScreen } from '@/components/ui/SheetScreen';
import { SPACING } from '@/constants/theme';
import { useLastDefined } from '@/hooks/useLastDefined';
import { useLocalization } from '@/hooks/useLocalization';
import { selectClipById } from '@/store/clips';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { deleteSession, selectSessionById } from '@/store/sessions';

import { EditCountDialog } from './EditCountDialog';
import { SessionFacts } from './SessionFacts';
import { SessionHeadline } from './SessionHeadline';

export function SessionDetailScreen({
  navigation,
  route,
}: RootScreenProps<'SessionDetail'>): ReactElement {
  const { sessionId } = route.params;
  const { t } = useLocalization();
  const dispatch = useAppDispatch();
  const session = useLastDefined(useAppSelector((state) => selectSessionById(state, sessionId)));
  const clip = useAppSelector((state) => selectClipById(state, session?.clipId ?? null));
  const [openDialog, setOpenDialog] = useState<'edit' | 'delete' | null>(null);

  if (!session) return <ScreenBackground />;

  function confirmDeletion(): void {
    void dispatch(deleteSession(sessionId));
    navigation.goBack();
  }

  return (
    <SheetScreen title={t('calendar.detail.title')}>
      <SessionHeadline session={session} />
      <SessionOverview session={session} clip={clip ?? null} />
      <SessionFacts session={session} />
      <View style={styles.actions}>
        <Button
          variant="secondary"
          icon="edit-2"
          label={t('calendar.edit.action')}
          onPress={() => setOpenDialog('edit')}
        />
        <Button
          variant="destructiveLink"
          label={t('calendar.delete.action')}
          onPress={() => setOpenDialog('delete')}
        />
      </View>
      {openDialog === 'edit' && (
        <EditCountDialog session={session} onClose={() => setOpenDialog(null)} />
      )}
      {openDialog === 'delete' && (
        <ConfirmDialog
          title={t('calendar.delete.title')}
          message={t(clip ? 'calendar.delete.messageWithClip' : 'calendar.delete.message', {
            total: session.correctedCount,
          })}
          confirmLabel={t('common.delete')}
          onConfirm={confirmDeletion}
          onCancel={() => setOpenDialog(null)}
        />
      )}
    </SheetScreen>
  );
}

const styles = StyleSheet.create({
  actions: { flexGrow: 1, justifyContent: 'flex-end', gap: SPACING.sm },
});
