import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createStore } from 'zustand';
import type { DeviceStatus, DeviceStatusStore } from '../deviceStatus';

export function createNativeDeviceStatus(apiUrl: string): DeviceStatusStore {
  const store = createStore<DeviceStatus>(() => ({
    isOnline: true,
    isForeground: AppState.currentState !== 'background',
  }));
  // A dead zone often keeps its radio link, so "online" means that our API answers, with any status.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async () => true,
    useNativeReachability: false,
  });
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    store.setState({ isOnline: isConnected !== false && isInternetReachable !== false });
  });
  AppState.addEventListener('change', (appState) => {
    store.setState({ isForeground: appState !== 'background' });
    // iOS sends no network event to a suspended app.
    if (appState === 'active') void NetInfo.refresh();
  });
  return store;
}
