import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { SCREEN_GUTTER, SPACING } from '@/constants/theme';
import { useLocalization } from '@/hooks/useLocalization';
import { useScreenPadding } from '@/hooks/useScreenPadding';
import type { CameraFacing } from '@/lib/history/types';

import type { CounterRunner } from '../counterRunner';
import { useCounterValue } from '../useCounter';
import { ChecklistTile } from './ChecklistTile';
import { HoldProgress } from './HoldProgress';
import { selectSetupInstruction } from './setupInstruction';
import { useSpokenInstruction } from './useSpokenInstruction';

type Props = {
  counter: CounterRunner;
  facing: CameraFacing;
  isActive: boolean;
  /** Null when the device has one camera. */
  onToggleFacing: (() => void) | null;
};

export function SetupView({ counter, facing, isActive, onToggleFacing }: Props): ReactElement {
  const navigation = useNavigation();
  const padding = useScreenPadding();
  const { t } = useLocalization();
  const instruction = useCounterValue(counter, selectSetupInstruction);
  const areShouldersVisible = useCounterValue(
    counter,
    (view) => view.checklist.areShouldersVisible,
  );
  const areWristsVisible = useCounterValue(counter, (view) => view.checklist.areWristsVisible);
  const isDistanceOk = useCounterValue(counter, (view) => view.checklist.distance === 'ok');

  useSpokenInstruction(instruction, isActive);

  return (
    <View style={[styles.content, { paddingTop: padding.top, paddingBottom: padding.bottom }]}>
      <View style={styles.row}>
        <IconButton
          variant="overVideo"
          icon="x"
          label={t('common.close')}
          onPress={() => navigation.goBack()}
        />
        <View style={styles.spacer} />
        <IconButton
          variant="overVideo"
          icon="help-circle"
          label={t('session.setup.placementGuide')}
          onPress={() => navigation.navigate('PlacementGuide')}
        />
        {onToggleFacing && (
          <IconButton
            variant="overVideo"
            icon="refresh-cw"
            label={t(`session.setup.${facing === 'front' ? 'switchToRear' : 'switchToFront'}`)}
            onPress={onToggleFacing}
          />
        )}
      </View>

      <View style={styles.spacer}>
        <Text variant="instruction" role="heading" color="white" align="center">
          {t(`session.setup.instructions.${instruction}.title`)}
        </Text>
        <Text variant="heading" weight="600" color="cream" align="center">
          {t(`session.setup.instructions.${instruction}.detail`)}
        </Text>
      </View>

      <HoldProgress counter={counter} />
      <View style={styles.row}>
        <ChecklistTile
          label={t('session.setup.checklist.shoulders')}
          isMet={areShouldersVisible}
          unmetIcon="user"
        />
        <ChecklistTile
          label={t('session.setup.checklist.wrists')}
          isMet={areWristsVisible}
          unmetIcon="eye-off"
        />
        <ChecklistTile
          label={t('session.setup.checklist.distance')}
          isMet={isDistanceOk}
          unmetIcon="maximize-2"
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: SPACING.md, paddingHorizontal: SCREEN_GUTTER },
  row: { flexDirection: 'row', gap: SPACING.sm },
  spacer: { flex: 1 },
});
