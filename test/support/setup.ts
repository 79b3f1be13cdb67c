import { setUpTests } from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-video', () => jest.requireActual('./expoVideo'));

setUpTests();

// React's development build captures a stack for every element, and Jest's limit is 100 frames.
Error.stackTraceLimit = 10;

jest.mock('expo-localization', () => {
  const locales = [{ languageTag: 'en-GB' }];
  const calendars = [{ firstWeekday: 2, uses24hourClock: true }];
  return { useLocales: jest.fn(() => locales), useCalendars: jest.fn(() => calendars) };
});
