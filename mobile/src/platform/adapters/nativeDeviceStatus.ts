// A dead zone often keeps its radio link, so "online" means that there is a link and that the API answers, with any
// status. NetInfo's own probe cannot tell: on Android each network event overwrites its result, and it notices an outage
// up to a minute late, when a queued report has already used all its attempts.
import NetInfo from '@react-native-community/netinfo';
import { isAxiosError, isCancel, type AxiosInstance } from 'axios';
import { AppState } from 'react-native';
import { createStore } from 'zustand';
import type { DeviceStatus, DeviceStatusStore } from '../deviceStatus';

const PROBE_TIMEOUT_MS = 10_000;
const PROBE_INTERVAL_MS = 5_000;

export function createNativeDeviceStatus(apiUrl: string, httpClient: AxiosInstance): DeviceStatusStore {
  const store = createStore<DeviceStatus>(() => ({
    isOnline: true,
    isForeground: AppState.currentState !== 'background',
  }));
  let hasLink = true;
  let isProbing = false;
  let probeTimer: ReturnType<typeof setTimeout> | undefined;

  /** Repeats until the API answers or the link is lost. */
  async function probeApi(): Promise<void> {
    if (isProbing || !hasLink) return;
    clearTimeout(probeTimer);
    isProbing = true;
    const response = await httpClient
      .head(`${apiUrl}/health`, { timeout: PROBE_TIMEOUT_MS, validateStatus: null })
      .catch(() => null);
    isProbing = false;
    store.setState({ isOnline: hasLink && response !== null });
    if (!response) probeTimer = setTimeout(() => void probeApi(), PROBE_INTERVAL_MS);
  }

  httpClient.interceptors.response.use(undefined, (error: unknown) => {
    if (isAxiosError(error) && !error.response && !isCancel(error)) void probeApi();
    throw error;
  });

  // By default, NetInfo polls a Google address on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => {
    hasLink = isConnected !== false;
    if (!hasLink) store.setState({ isOnline: false });
    else if (!store.getState().isOnline) void probeApi();
  });

  AppState.addEventListener('change', (appState) => {
    store.setState({ isForeground: appState !== 'background' });
    // iOS sends no network event to a suspended app.
    if (appState === 'active') void NetInfo.refresh();
  });
  return store;
}
