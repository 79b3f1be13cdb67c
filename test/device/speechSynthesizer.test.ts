import * as Speech from 'expo-speech';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { Platform } from 'react-native';

import { createSpeechSynthesizer } from '@/services/device/speechSynthesizer';

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('expo-speech', () => ({
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(),
}));

let queuedTexts;

beforeEach(() => {
  jest.resetAllMocks();
  Platform.OS = 'android';
  queuedTexts = [];
  Speech.getAvailableVoicesAsync.mockResolvedValue([]);
  Speech.speak.mockImplementation((text) => queuedTexts.push(text));
  Speech.stop.mockImplementation(async () => (queuedTexts = []));
});

test('new text replaces the text that is being spoken', async () => {
  const synthesizer = createSpeechSynthesizer();
  synthesizer.speak('10', 'en-US');
  await flushPromises();

  synthesizer.speak('20', 'en-US');
  await flushPromises();

  expect(queuedTexts).toEqual(['20']);
});

test('only the latest text is spoken once a slow engine has started', async () => {
  let reportEngineReady;
  Speech.getAvailableVoicesAsync.mockReturnValue(
    new Promise((resolve) => (reportEngineReady = resolve)),
  );
  const synthesizer = createSpeechSynthesizer();
  synthesizer.speak('10', 'en-US');
  await flushPromises();
  synthesizer.speak('20', 'en-US');

  reportEngineReady([]);
  await flushPromises();

  expect(Speech.speak.mock.calls.map(([text]) => text)).toEqual(['20']);
});

test('stop drops text that has not reached the engine', async () => {
  const synthesizer = createSpeechSynthesizer();

  synthesizer.speak('10', 'en-US');
  synthesizer.stop();
  await flushPromises();

  expect(queuedTexts).toEqual([]);
});

test('an engine that cannot list its voices still speaks', async () => {
  Speech.getAvailableVoicesAsync.mockRejectedValue(new Error('Unable to get voices'));

  createSpeechSynthesizer().speak('10', 'en-US');
  await flushPromises();

  expect(queuedTexts).toEqual(['10']);
});

test.each([
  { platform: 'ios', language: 'ja-JP' },
  { platform: 'android', language: 'ja' },
])('the engine on $platform receives the language as $language', async ({ platform, language }) => {
  Platform.OS = platform;

  createSpeechSynthesizer().speak('10', 'ja-JP');
  await flushPromises();

  expect(Speech.speak).toHaveBeenCalledWith('10', { language });
});
