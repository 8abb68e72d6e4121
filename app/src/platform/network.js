import NetInfo from '@react-native-community/netinfo';

/**
 * Probes `url` every minute, and every few seconds while it fails. `onAnswer` gets each JSON
 * answer and `onLost` each failure. NetInfo would otherwise probe a Google address.
 */
export function watchServer(url, {onAnswer, onLost}) {
  NetInfo.configure({
    reachabilityUrl: url,
    reachabilityMethod: 'GET',
    reachabilityRequestTimeout: 8000,
    // The system's verdict is about the internet, but a show can run on a closed network.
    useNativeReachability: false,
    async reachabilityTest(response) {
      if (response.ok) {
        onAnswer(await response.json());
      }
      return response.ok;
    },
  });
  return NetInfo.addEventListener(({isInternetReachable}) => {
    if (isInternetReachable === false) {
      onLost();
    }
  });
}

export const probeServer = () => NetInfo.refresh();
