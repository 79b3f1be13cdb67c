import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { BackupScreen } from '@/app/backup/BackupScreen';
import { ClipPlayerScreen } from '@/app/clipPlayer/ClipPlayerScreen';
import { CompareScreen } from '@/app/compare/CompareScreen';
import { LicenseScreen } from '@/app/notices/LicenseScreen';
import { NoticesScreen } from '@/app/notices/NoticesScreen';
import { OnboardingScreen } from '@/app/onboarding/OnboardingScreen';
import { PlacementGuideScreen } from '@/app/onboarding/PlacementGuideScreen';
import { PrivacyScreen } from '@/app/privacy/PrivacyScreen';
import { SessionScreen } from '@/app/session/SessionScreen';
import { SessionDetailScreen } from '@/app/sessionDetail/SessionDetailScreen';
import { ShareCardScreen } from '@/app/shareCard/ShareCardScreen';
import { SummaryScreen } from '@/app/summary/SummaryScreen';
import { useColors } from '@/hooks/useColors';
import { useAppSelector } from '@/store/hooks';
import { selectSettings } from '@/store/settings';

import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactElement {
  const colors = useColors();
  const isOnboarded = useAppSelector((state) => selectSettings(state).onboarded);
  const isMotionReduced = useReducedMotion();
  const slideUp = { animation: isMotionReduced ? 'fade' : 'slide_from_bottom' } as const;

  return (
    <NavigationContainer
      theme={{ ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.background } }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
      >
        {isOnboarded ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Group screenOptions={{ animation: 'fade', gestureEnabled: false }}>
              <Stack.Screen name="Session" component={SessionScreen} />
              <Stack.Screen name="Summary" component={SummaryScreen} />
            </Stack.Group>
            <Stack.Group screenOptions={slideUp}>
              <Stack.Screen name="ShareCard" component={ShareCardScreen} />
              <Stack.Screen name="PlacementGuide" component={PlacementGuideScreen} />
            </Stack.Group>
            <Stack.Screen name="SessionDetail" component={SessionDetailScreen} />
            {/* The back swipe would compete with the scrubber. */}
            <Stack.Group screenOptions={{ gestureEnabled: false }}>
              <Stack.Screen name="ClipPlayer" component={ClipPlayerScreen} options={slideUp} />
              <Stack.Screen name="Compare" component={CompareScreen} />
            </Stack.Group>
            <Stack.Screen name="Backup" component={BackupScreen} />
            <Stack.Screen name="Privacy" component={PrivacyScreen} />
            <Stack.Screen name="Notices" component={NoticesScreen} />
            <Stack.Screen name="License" component={LicenseScreen} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
