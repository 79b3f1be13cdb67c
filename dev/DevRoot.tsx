import { getLinkingURL } from 'expo-linking';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { App } from '@/app/App';
import { THEME_COLORS } from '@/constants/theme';

import { createDevEnvironment } from './createDevEnvironment';
import { parseScenario } from './scenario';
import { ScenarioPicker } from './ScenarioPicker';

/** The widest phone, so that a desktop browser shows a phone's layout. */
const MAX_APP_WIDTH = 440;

export function DevRoot(): ReactElement {
  const [{ scenario, services, actions }, setEnvironment] = useState(() =>
    createDevEnvironment(parseScenario(getLinkingURL())),
  );

  // The end-to-end tests run the picker's events while the picker is hidden.
  useEffect(() => void Object.assign(globalThis, { devActions: actions }), [actions]);

  return (
    <View style={styles.page}>
      <View style={styles.phone}>
        <App key={JSON.stringify(scenario)} services={services} />
        {scenario.picker === 'shown' && (
          <ScenarioPicker
            scenario={scenario}
            actions={actions}
            onChange={(nextScenario) => {
              if (JSON.stringify(nextScenario) !== JSON.stringify(scenario)) {
                setEnvironment(createDevEnvironment(nextScenario));
              }
            }}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', backgroundColor: THEME_COLORS.dark.card },
  phone: { flex: 1, width: '100%', maxWidth: MAX_APP_WIDTH, overflow: 'hidden' },
});
