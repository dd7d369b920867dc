import { createNativeDeviceStatus } from '@gabarit/mobile/src/platform/adapters/nativeDeviceStatus';
import NetInfo from '@react-native-community/netinfo';
import axios, { AxiosError } from 'axios';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

vi.mock('@react-native-community/netinfo', () => ({ default: { configure() {}, addEventListener: vi.fn() } }));
vi.mock('react-native', () => ({ AppState: { currentState: 'active', addEventListener() {} } }));

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const createResponse = async () => ({ status: 200, headers: {} });
const createNetworkError = () => Promise.reject(new AxiosError('Network Error'));

function createPhone(handleRequest) {
  const adapter = vi.fn(handleRequest);
  const httpClient = axios.create({ adapter });
  const deviceStatus = createNativeDeviceStatus('http://api.test', httpClient);
  const [handleNetworkEvent] = NetInfo.addEventListener.mock.lastCall;
  return {
    adapter,
    isOnline: () => deviceStatus.getState().isOnline,
    async emitNetworkEvent(state) {
      handleNetworkEvent(state);
      await vi.advanceTimersByTimeAsync(0);
    },
    async sendRequest() {
      await httpClient.get('/me').catch(() => undefined);
      await vi.advanceTimersByTimeAsync(0);
    },
  };
}

test('in a dead zone, the first failed request puts the phone offline', async () => {
  const phone = createPhone(createNetworkError);

  await phone.sendRequest();

  expect(phone.isOnline()).toBe(false);
});

test('one failed request leaves the phone online while the API answers', async () => {
  const phone = createPhone(createResponse);
  phone.adapter.mockImplementationOnce(createNetworkError);

  await phone.sendRequest();

  expect(phone.isOnline()).toBe(true);
});

test('a change of cell in a dead zone leaves the phone offline', async () => {
  const phone = createPhone(createNetworkError);
  await phone.sendRequest();

  await phone.emitNetworkEvent({ isConnected: true, isInternetReachable: true });

  expect(phone.isOnline()).toBe(false);
});

test('the phone is online within 5 s of leaving a dead zone, without a network event', async () => {
  const phone = createPhone(createNetworkError);
  await phone.sendRequest();
  phone.adapter.mockImplementation(createResponse);

  await vi.advanceTimersByTimeAsync(5_000);

  expect(phone.isOnline()).toBe(true);
});

test('a local network without internet is online when the API answers', async () => {
  const phone = createPhone(createResponse);
  await phone.emitNetworkEvent({ isConnected: false });

  await phone.emitNetworkEvent({ isConnected: true, isInternetReachable: false });

  expect(phone.isOnline()).toBe(true);
});

test.each([
  ['online', true],
  ['in airplane mode', false],
])('a phone %s sends no probe', async (_title, isConnected) => {
  const phone = createPhone(createResponse);
  await phone.emitNetworkEvent({ isConnected });

  await vi.advanceTimersByTimeAsync(600_000);

  expect(phone.adapter).not.toHaveBeenCalled();
});
