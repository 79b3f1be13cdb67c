import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { type RowContent, RowLayout } from '@/components/ui/RowLayout';
import { Touchable } from '@/components/ui/Touchable';
import { useColors } from '@/hooks/useColors';

type Props = RowContent & { isOn: boolean; onChange: (isOn: boolean) => void };

/** The whole row is the control; the platform's switch only displays its state. */
export function SwitchRow({ isOn, onChange, ...content }: Props): ReactElement {
  const colors = useColors();
  // react-native-web ignores `thumbColor` while the switch is on.
  const thumbColors = { thumbColor: colors.white, activeThumbColor: colors.white };
  return (
    <Touchable
      role="switch"
      label={content.title}
      aria-checked={isOn}
      accessibilityHint={content.description}
      onPress={() => onChange(!isOn)}
    >
      <RowLayout
        {...content}
        accessory={
          <View aria-hidden style={styles.indicator}>
            <Switch
              {...thumbColors}
              value={isOn}
              trackColor={{ true: colors.switchOn, false: colors.switchOff }}
            />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
