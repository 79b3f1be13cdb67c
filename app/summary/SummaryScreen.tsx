import { type ReactElement, useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { RootScreenProps } from '@/app/navigation/routes';
import { SessionOverview } from '@/components/session/SessionOverview';
import { NewTitleCard } from '@/components/titles/NewTitleCard';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ScreenBackground } from '@/components/ui/ScreenBackground';
import { Sheet } from '@/components/ui/Sheet';
import { SCREEN_GUTTER, SPACING } from '@/constants/theme';
import { useLastDefined } from '@/hooks/useLastDefined';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useLocalization } from '@/hooks/useLocalization';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { discardPendingSession, filePendingSession } from '@/store/pendingSession';

import { selectSummary } from './selectSummary';
import { SummaryActions } from './SummaryActions';
import { SummaryHeader } from './SummaryHeader';

/** In points. A shorter screen gets a smaller header and fewer rows of actions. */
const MIN_REGULAR_HEIGHT = 780;

export function SummaryScreen({ navigation }: RootScreenProps<'Summary'>): ReactElement {
  const { t } = useLocalization();
  const dispatch = useAppDispatch();
  const summary = useLastDefined(useAppSelector(selectSummary));
  const [{ width, height }, handleLayout] = useLayoutSize();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  // Every exit files the session, Save included. After Discard, none is pending.
  useEffect(
    () => navigation.addListener('beforeRemove', () => void dispatch(filePendingSession())),
    [dispatch, navigation],
  );

  if (!summary) return <ScreenBackground />;
  const { session, clip, newTitles, day } = summary;
  const isCompact = height < MIN_REGULAR_HEIGHT;
  // Below the overview, only one card fits in the visible area, and none on a compact screen.
  const areTitlesFirst = isCompact || newTitles.length > 1;
  const titleCards = newTitles.map((title) => <NewTitleCard key={title.id} title={title} />);
  const overview = (
    <SessionOverview
      key="overview"
      session={session}
      clip={clip}
      isTall={!isCompact && newTitles.length === 0}
    />
  );

  function openCalendar(): void {
    navigation.popTo('Tabs', { screen: 'Calendar', params: { localDate: session.localDate } });
  }

  function discardSession(): void {
    void dispatch(discardPendingSession());
    navigation.popTo('Tabs');
  }

  return (
    <ScreenBackground>
      <View style={styles.screen} onLayout={handleLayout}>
        <SummaryHeader
          punchCount={session.correctedCount}
          day={day}
          width={width}
          isCompact={isCompact}
        />
        <Sheet>
          <ScrollView contentContainerStyle={styles.content}>
            {areTitlesFirst ? [...titleCards, overview] : [overview, ...titleCards]}
          </ScrollView>
          <SummaryActions
            isCompact={isCompact}
            onSave={openCalendar}
            onShare={() => navigation.navigate('ShareCard')}
            onDiscard={() => setIsConfirmingDiscard(true)}
          />
        </Sheet>
      </View>
      {isConfirmingDiscard && (
        <ConfirmDialog
          title={t('summary.discard.title')}
          message={t(clip ? 'summary.discard.messageWithClip' : 'summary.discard.message', {
            count: session.correctedCount,
          })}
          confirmLabel={t('summary.discard.confirm')}
          onConfirm={discardSession}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
    </ScreenBackground>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    gap: SPACING.md,
    paddingTop: SPACING.xl,
    paddingBottom: SPACING.sm,
    paddingHorizontal: SCREEN_GUTTER,
  },
});
