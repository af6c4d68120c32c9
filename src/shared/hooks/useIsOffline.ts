import { useNetInfo } from '@react-native-community/netinfo';

/** NetInfo can be wrong, so use this to inform the user and never to withhold a request. */
export function useIsOffline(): boolean {
  const { isConnected, isInternetReachable } = useNetInfo();
  return isConnected === false || isInternetReachable === false;
}
