import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import type { Network } from '../system';

/** Reads the system's connection state and sends nothing. */
export const network: Network = {
  async isOnline() {
    const state = await getNetworkStateAsync();
    return state.isInternetReachable === true;
  },
  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => {
      listener(state.isInternetReachable === true);
    });
    return () => subscription.remove();
  },
};
