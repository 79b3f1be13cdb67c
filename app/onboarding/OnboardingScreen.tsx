import { type ReactElement, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenBackground } from '@/components/ui/ScreenBackground';
import { MIN_TOUCH_SIZE, SCREEN_GUTTER, SPACING } from '@/constants/theme';
import { useLocalization } from '@/hooks/useLocalization';
import { useScreenPadding } from '@/hooks/useScreenPadding';
import { DEFAULT_SETTINGS } from '@/lib/history/settings';
import { useServices } from '@/services/ServicesContext';
import { useAppDispatch } from '@/store/hooks';
import { completeOnboarding } from '@/store/settings';

import { GoalPanel } from './GoalPanel';
import { IllustratedPanel } from './IllustratedPanel';
import { PageIndicator } from './PageIndicator';
import { Pager } from './Pager';
import { usePageIndex } from './usePageIndex';

const STEPS = ['placement', 'zeroPose', 'privacy', 'goal', 'camera'] as const;

export function OnboardingScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { camera } = useServices();
  const { t } = useLocalization();
  const padding = useScreenPadding();
  const [pageIndex, setPageIndex] = usePageIndex();
  const [goal, setGoal] = useState<number | null>(DEFAULT_SETTINGS.dailyGoal);
  const [isRequestingPermission, setIsRequestingPermission] = useState(false);
  const isGoalRequired = STEPS[pageIndex] === 'goal' && goal === null;

  async function finishOnboarding(): Promise<void> {
    setIsRequestingPermission(true);
    // The outcome is not needed here: Start checks the permission again and explains a refusal.
    await camera.requestPermission().catch(() => null);
    dispatch(completeOnboarding(goal ?? DEFAULT_SETTINGS.dailyGoal));
  }

  return (
    <ScreenBackground>
      <KeyboardAvoidingView behavior="padding" style={styles.screen}>
        <View style={[styles.header, { marginTop: padding.top }]}>
          <PageIndicator pageIndex={pageIndex} pageCount={STEPS.length} />
          {pageIndex > 0 && (
            <View style={styles.backButton}>
              <IconButton
                icon="chevron-left"
                variant="translucent"
                label={t('common.back')}
                onPress={() => setPageIndex(pageIndex - 1)}
              />
            </View>
          )}
        </View>
        <Pager
          pageIndex={pageIndex}
          onPageIndexChange={setPageIndex}
          isSwipeEnabled={!isGoalRequired}
        >
          {STEPS.map((step) =>
            step === 'goal' ? (
              <GoalPanel key={step} initialGoal={DEFAULT_SETTINGS.dailyGoal} onChange={setGoal} />
            ) : (
              <IllustratedPanel key={step} topic={step} />
            ),
          )}
        </Pager>
        <View style={[styles.footer, { paddingBottom: padding.bottom }]}>
          {STEPS[pageIndex] === 'camera' ? (
            <Button
              variant="cream"
              label={t('onboarding.camera.continue')}
              isBusy={isRequestingPermission}
              onPress={finishOnboarding}
            />
          ) : (
            <Button
              variant="cream"
              label={t('onboarding.next')}
              isDisabled={isGoalRequired}
              onPress={() => setPageIndex(pageIndex + 1)}
            />
          )}
        </View>
      </KeyboardAvoidingView>
    </ScreenBackground>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  backButton: { position: 'absolute', left: SCREEN_GUTTER },
  footer: { paddingTop: SPACING.md, paddingHorizontal: SCREEN_GUTTER },
});
