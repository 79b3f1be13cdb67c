import { requireNativeModule } from 'expo';
import { EventEmitter } from 'node:events';
import { Platform } from 'react-native';
import { getReachability, sendMessage, watchEvents } from 'react-native-watch-connectivity';

import { createWatchBridge } from '@/services/device/watch/createWatchBridge';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));
jest.mock('react-native', () => ({
  Platform: {},
  AppState: { addEventListener: () => ({ remove() {} }) },
}));
jest.mock('react-native-watch-connectivity', () => ({
  getReachability: jest.fn(),
  sendMessage: jest.fn(),
  watchEvents: { on: jest.fn() },
}));

const nativeEvents = new EventEmitter();
const listener = jest.fn();

function addNativeListener(name, callback) {
  nativeEvents.on(name, callback);
  return () => nativeEvents.off(name, callback);
}

beforeEach(() => {
  jest.resetAllMocks();
  nativeEvents.removeAllListeners();
});

describe('on iOS', () => {
  beforeEach(() => {
    Platform.OS = 'ios';
    jest.mocked(watchEvents.on).mockImplementation(addNativeListener);
  });

  test('live messages and batches of transfers reach the listener as text', () => {
    createWatchBridge().subscribeToMessages(listener);

    nativeEvents.emit('message', { text: 'first' }, null);
    nativeEvents.emit('user-info', [{ text: 'second' }, { other: 1 }, { text: 'third' }]);

    expect(listener.mock.calls).toEqual([['first'], ['second'], ['third']]);
  });

  test('a message reveals a link that came up without a reachability event', async () => {
    jest.mocked(getReachability).mockResolvedValueOnce(false).mockResolvedValueOnce(true);
    createWatchBridge().subscribeToLink(listener);

    nativeEvents.emit('message', { text: 'first' }, null);
    await new Promise(setImmediate);

    expect(listener.mock.calls).toEqual([[false], [true]]);
  });

  test('text is sent under the key that the watch reads', () => {
    createWatchBridge().send('first');

    expect(jest.mocked(sendMessage).mock.lastCall[0]).toEqual({ text: 'first' });
  });
});

describe('on Android', () => {
  beforeEach(() => {
    Platform.OS = 'android';
    jest.mocked(requireNativeModule).mockReturnValue({
      addListener: (name, callback) => ({ remove: addNativeListener(name, callback) }),
    });
  });

  test('messages reach the listener until it unsubscribes', () => {
    const unsubscribe = createWatchBridge().subscribeToMessages(listener);

    nativeEvents.emit('onMessage', { text: 'first' });
    unsubscribe();
    nativeEvents.emit('onMessage', { text: 'second' });

    expect(listener.mock.calls).toEqual([['first']]);
  });

  test('link changes reach the listener', () => {
    createWatchBridge().subscribeToLink(listener);

    nativeEvents.emit('onLinkChange', { isLinked: true });

    expect(listener.mock.calls).toEqual([[true]]);
  });
});
