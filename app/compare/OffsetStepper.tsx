import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useLocalization } from '@/hooks/useLocalization';
import { formatOffset } from '@/lib/clips/clipText';
import { MAX_OFFSET_MS, OFFSET_STEP_MS } from '@/lib/clips/timeline';

type Props = { side: 'left' | 'right'; offsetMs: number; onChange: (changeMs: number) => void };

export function OffsetStepper({ side, offsetMs, onChange }: Props): ReactElement {
  const colors = useColors();
  const localization = useLocalization();
  const { t } = localization;

  return (
    <View style={[styles.stepper, { backgroundColor: colors.videoPanel }]}>
      <Touchable
        label={t(`clips.compare.earlier.${side}`)}
        disabled={offsetMs <= -MAX_OFFSET_MS}
        onPress={() => onChange(-OFFSET_STEP_MS)}
        style={styles.button}
      >
        <Icon name="minus" color="white" />
      </Touchable>
      <Text
        variant="bodyStrong"
        color={offsetMs === 0 ? 'white' : 'gold'}
        align="center"
        isNumeric
        maxFontSizeMultiplier={1.5}
        aria-live="polite"
        style={styles.value}
      >
        {formatOffset(offsetMs, localization)}
      </Text>
      <Touchable
        label={t(`clips.compare.later.${side}`)}
        disabled={offsetMs >= MAX_OFFSET_MS}
        onPress={() => onChange(OFFSET_STEP_MS)}
        style={styles.button}
      >
        <Icon name="plus" color="white" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flex: 1, flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.button },
  button: {
    width: MIN_TOUCH_SIZE,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
  },
  value: { flex: 1 },
});
