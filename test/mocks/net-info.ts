import { create } from 'zustand';

export const useNetInfo = create(() => ({ isConnected: true, isInternetReachable: true }));

export function setNetInfoConnected(isConnected: boolean) {
  useNetInfo.setState({ isConnected, isInternetReachable: isConnected });
}

export function resetNetInfo() {
  setNetInfoConnected(true);
}

export const configure = jest.fn();

export default { configure };
