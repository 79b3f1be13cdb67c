import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { ToastProvider } from '@/components/ui/ToastProvider';
import { ServicesContext } from '@/services/ServicesContext';
import type { Services } from '@/services/types';
import { createAppStore } from '@/store/createStore';

import { CrashBoundary } from './shell/CrashBoundary';
import { LoadedApp } from './shell/LoadedApp';
import { LocalizationProvider } from './shell/LocalizationProvider';
import { StartupGate } from './shell/StartupGate';
import { ThemeProvider } from './shell/ThemeProvider';

export function App({ services }: { services: Services }): ReactElement {
  const [store] = useState(() => createAppStore(services));

  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ThemeProvider>
            <LocalizationProvider>
              {/* The top of every screen is dark in both themes. */}
              <StatusBar style="light" />
              <ToastProvider>
                <CrashBoundary>
                  <StartupGate>
                    <LoadedApp />
                  </StartupGate>
                </CrashBoundary>
              </ToastProvider>
            </LocalizationProvider>
          </ThemeProvider>
        </SafeAreaProvider>
      </StoreProvider>
    </ServicesContext>
  );
}
