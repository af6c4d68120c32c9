import NetInfo from '@react-native-community/netinfo';

/**
 * Makes "online" mean that the API answers; by default NetInfo polls a Google host.
 * Call it before the first render, because it removes existing NetInfo listeners.
 */
export function configureReachability(apiUrl: string): void {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: (response) => Promise.resolve(response.ok),
    useNativeReachability: false,
  });
}
