import { Platform } from 'react-native';

import type { WatchBridge } from '@/lib/watch/types';

import { createAppleWatchBridge } from './appleWatchBridge';
import { createWearOsBridge } from './wearOsBridge';

export function createWatchBridge(): WatchBridge {
  return Platform.OS === 'ios' ? createAppleWatchBridge() : createWearOsBridge();
}
