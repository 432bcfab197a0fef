import NetInfo from '@react-native-community/netinfo';

// On iOS the default probes a Google address. The app learns reachability from its own requests.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  /** Calls listener with whether the phone has a connection, now and on each change. Returns the unsubscribe function. */
  subscribe: listener =>
    NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};
