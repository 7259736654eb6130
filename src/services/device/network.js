import NetInfo from '@react-native-community/netinfo';

export function createNetwork(apiUrl) {
  // By default NetInfo probes a third party's server.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async (response) => response.ok,
  });

  return {
    /** Calls `listener(isConnected)` at once and on each change. Returns an unsubscriber. */
    subscribe: (listener) =>
      // `isConnected` is null until the system knows; requests then decide.
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
