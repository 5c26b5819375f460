import NetInfo from '@react-native-community/netinfo';
import type { Network } from '../services/core';

// NetInfo would test the connection against a Google address. Our own
// requests already show whether the server answers.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: Network = {
  watch: listener =>
    NetInfo.addEventListener(state =>
      listener(
        state.isConnected !== false,
        // A hotspot is Wi-Fi too, but Android knows that it is metered.
        state.type === 'wifi' && !state.details.isConnectionExpensive,
      ),
    ),
};
