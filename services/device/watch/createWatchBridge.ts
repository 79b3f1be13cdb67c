import { Platform } from 'react-native';

import type { WatchBridge } from '@/services/watchBridge';

import { createAppleWatchBridge } from './appleWatchBridge';
import { createWearOsBridge } from './wearOsBridge';

export function createWatchBridge(): WatchBridge {
  return Platform.OS === 'ios' ? createAppleWatchBridge() : createWearOsBridge();
}
