import { type ReactElement, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';

import { THEME_COLORS } from '@/constants/theme';

import { type Scenario, SCENARIO_KEYS, SCENARIO_OPTIONS } from './scenario';

const colors = THEME_COLORS.dark;

type ChipProps = { label: string; isSelected?: boolean; onPress: () => void };

function Chip({ label, isSelected = false, onPress }: ChipProps): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selectedChip]}
    >
      <Text style={[styles.chipText, isSelected && styles.selectedChipText]}>{label}</Text>
    </Pressable>
  );
}

type Props = {
  scenario: Scenario;
  /** Events that hardware would cause, by label. */
  actions: Record<string, () => void>;
  onChange: (scenario: Scenario) => void;
};

export function ScenarioPicker({ scenario, actions, onChange }: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  if (!isOpen) {
    return (
      <Pressable
        role="button"
        aria-label="Scenarios"
        onPress={() => setIsOpen(true)}
        style={styles.handle}
      >
        <Text style={styles.handleText}>{'D\nE\nV'}</Text>
      </Pressable>
    );
  }

  return (
    <ScrollView style={styles.panel} contentContainerStyle={styles.panelContent}>
      <View style={styles.chips}>
        <Chip label="Close scenarios" isSelected onPress={() => setIsOpen(false)} />
      </View>
      <Text style={styles.heading}>events</Text>
      <View style={styles.chips}>
        {Object.entries(actions).map(([label, runAction]) => (
          <Chip
            key={label}
            label={label}
            onPress={() => {
              setIsOpen(false);
              runAction();
            }}
          />
        ))}
      </View>
      {SCENARIO_KEYS.map((key) => (
        <View key={key}>
          <Text style={styles.heading}>{key}</Text>
          <View style={styles.chips}>
            {SCENARIO_OPTIONS[key].map((option) => (
              <Chip
                key={option}
                label={option}
                isSelected={option === scenario[key]}
                onPress={() => onChange({ ...scenario, [key]: option })}
              />
            ))}
          </View>
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: '45%',
    right: 0,
    paddingVertical: 8,
    paddingHorizontal: 3,
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: colors.gold,
  },
  handleText: { color: colors.ink, fontSize: 10, fontWeight: '700' },
  panel: { position: 'absolute', inset: 0, backgroundColor: colors.card },
  panelContent: { paddingHorizontal: 16, paddingVertical: 56 },
  heading: { marginTop: 16, marginBottom: 6, color: colors.textMuted, fontWeight: '700' },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  chip: { padding: 10, borderRadius: 10, backgroundColor: colors.subtleFill },
  selectedChip: { backgroundColor: colors.accentFill },
  chipText: { color: colors.text },
  selectedChipText: { color: colors.onAccentFill },
});
