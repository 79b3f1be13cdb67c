import { type ReactElement, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SheetScreen } from '@/components/ui/SheetScreen';
import { Text } from '@/components/ui/Text';
import { useLocalization } from '@/hooks/useLocalization';
import { useAppSelector } from '@/store/hooks';
import {
  selectCurrentStreakWithPending,
  selectPracticeDate,
  selectTotalWithPending,
} from '@/store/statistics';

import { getCaptureSize } from './cardImage';
import { CardPreview } from './CardPreview';
import { ShareCard } from './ShareCard';
import { TitlePicker } from './TitlePicker';
import { useCardSharing } from './useCardSharing';
import { useShareTitle } from './useShareTitle';

export function ShareCardScreen(): ReactElement {
  const { t } = useLocalization();
  const localDate = useAppSelector(selectPracticeDate);
  const punchCount = useAppSelector(selectTotalWithPending);
  const streakDayCount = useAppSelector(selectCurrentStreakWithPending);
  const { availableIds, selectedId, selectTitle } = useShareTitle();
  const cardRef = useRef<View>(null);
  const { status, shareCard } = useCardSharing(cardRef);
  const content = { localDate, punchCount, streakDayCount, titleId: selectedId };

  return (
    <View style={styles.screen}>
      {/* The captured card lies behind the opaque screen: the preview is too small to be sharp. */}
      <View ref={cardRef} collapsable={false} aria-hidden style={styles.capturedCard}>
        <ShareCard content={content} width={getCaptureSize().width} />
      </View>
      <SheetScreen
        title={t('share.title')}
        dismissal="close"
        footer={
          <>
            {status === 'failed' && (
              <Text variant="caption" color="error" align="center" role="alert" aria-live="polite">
                {t('share.failed')}
              </Text>
            )}
            <Button
              icon="share"
              label={t('share.action')}
              isBusy={status === 'sharing'}
              onPress={() => void shareCard()}
            />
          </>
        }
      >
        <CardPreview content={content} />
        <TitlePicker titleIds={availableIds} selectedId={selectedId} onSelect={selectTitle} />
      </SheetScreen>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  capturedCard: { position: 'absolute', top: 0, left: 0 },
});
