import NetInfo from '@react-native-community/netinfo';

/** @returns {import('./types').NetworkService} */
export function createNetworkService() {
  // Only `isConnected` is read, so the reachability probe, which calls a Google
  // host by default, is disabled.
  NetInfo.configure({
    reachabilityShouldRun: () => false,
    useNativeReachability: true,
  });

  return {
    onConnectionChange(listener) {
      return NetInfo.addEventListener(state => {
        listener(state.type === 'unknown' || state.isConnected);
      });
    },

    async refreshConnection() {
      await NetInfo.refresh();
    },
  };
}
