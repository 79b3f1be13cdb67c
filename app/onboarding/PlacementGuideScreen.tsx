import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { NavigationHeader } from '@/components/ui/NavigationHeader';
import { ScreenBackground } from '@/components/ui/ScreenBackground';
import { SCREEN_GUTTER, SPACING } from '@/constants/theme';
import { useLocalization } from '@/hooks/useLocalization';
import { useScreenPadding } from '@/hooks/useScreenPadding';

import { IllustratedPanel } from './IllustratedPanel';
import { PageIndicator } from './PageIndicator';
import { Pager } from './Pager';
import { usePageIndex } from './usePageIndex';

const TOPICS = ['placement', 'zeroPose'] as const;

export function PlacementGuideScreen(): ReactElement {
  const navigation = useNavigation();
  const { t } = useLocalization();
  const insets = useSafeAreaInsets();
  const padding = useScreenPadding();
  const [pageIndex, setPageIndex] = usePageIndex();
  const isLastPage = pageIndex === TOPICS.length - 1;

  return (
    <ScreenBackground>
      <View style={{ marginTop: insets.top }}>
        <NavigationHeader title={t('onboarding.guideTitle')} dismissal="close" isOnBackground />
      </View>
      <Pager pageIndex={pageIndex} onPageIndexChange={setPageIndex}>
        {TOPICS.map((topic) => (
          <IllustratedPanel key={topic} topic={topic} />
        ))}
      </Pager>
      <View style={[styles.footer, { paddingBottom: padding.bottom }]}>
        <PageIndicator pageIndex={pageIndex} pageCount={TOPICS.length} />
        <Button
          variant="cream"
          label={t(isLastPage ? 'common.done' : 'onboarding.next')}
          onPress={() => (isLastPage ? navigation.goBack() : setPageIndex(pageIndex + 1))}
        />
      </View>
    </ScreenBackground>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.md, paddingTop: SPACING.md, paddingHorizontal: SCREEN_GUTTER },
});
