import { buildRoutePlan, buildRouteStructure } from '@gabarit/core/testing/builders';
import { buildRouteContent, getTimestampInDays } from '@gabarit/core/testing/routeBuilders';
import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { setStringAsync } from 'expo-clipboard';
import { Platform } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { ScheduleDialog } from '../../src/components/routes/ScheduleDialog';
import { createExpoCodeScanner } from '../../src/platform/adapters/expoCodeScanner';
import { createNativeDatePicker } from '../../src/platform/adapters/nativeDatePicker';
import { ArchivedRoutesScreen } from '../../src/screens/ArchivedRoutesScreen';
import { ImportRouteScreen } from '../../src/screens/ImportRouteScreen';
import { MyRoutesScreen } from '../../src/screens/MyRoutesScreen';
import { PendingOpsScreen } from '../../src/screens/PendingOpsScreen';
import { ShareRouteScreen } from '../../src/screens/ShareRouteScreen';
import { createApiError } from '../support/fakes/fakeApi';
import { renderScreen } from '../support/renderScreen';
import { launchRouteServices } from '../support/routeFixtures';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker', () => ({}));

beforeEach(() => void jest.useFakeTimers({ now: Date.parse('2027-01-12T10:00Z') }));

const flushUpdates = () => act(() => jest.advanceTimersByTimeAsync(50));

async function pressButton(name) {
  await fireEventAsync.press(screen.getAllByRole('button', { name }).at(-1));
  await flushUpdates();
}

async function showScreen(services, ScreenComponent, params) {
  const result = await renderScreen(services, ScreenComponent, params);
  await flushUpdates();
  return result;
}

describe('My routes', () => {
  test('a card shows the conflict counts', async () => {
    const { services, storeRoute } = await launchRouteServices();
    await storeRoute({}, buildRoutePlan({ structures: [buildRouteStructure({ maxHeightM: 4.3 })] }));

    await showScreen(services, MyRoutesScreen);

    expect(screen.getByLabelText('1 conflict')).toBeOnTheScreen();
  });

  test.each([
    ['Navigate', 'Briefing'],
    ['Export', 'ExportRoute'],
  ])("the menu's %s opens the %s screen", async (label, screenName) => {
    const { services, storeRoute } = await launchRouteServices();
    const { route } = (await storeRoute({ name: 'Crane' })).getState();
    const { navigationActions } = await showScreen(services, MyRoutesScreen);

    await pressButton('Actions for Crane');
    await pressButton(label);

    expect(navigationActions).toMatchObject([{ payload: { name: screenName, params: { routeId: route.id } } }]);
  });

  test('an archived route is duplicated as a draft without its date', async () => {
    const { services, storeRoute, listSummaries } = await launchRouteServices();
    await storeRoute({ name: 'Crane', status: 'scheduled', departureAt: getTimestampInDays(-8) });
    await showScreen(services, ArchivedRoutesScreen);

    await pressButton('Actions for Crane');
    await pressButton('Duplicate');

    expect(listSummaries()[1]).toMatchObject({ name: 'Crane (copy)', status: 'draft', departureAt: null });
  });
});

describe('Schedule', () => {
  async function showScheduleDialog(fields) {
    const { services, storeRoute } = await launchRouteServices({ datePicker: createNativeDatePicker() });
    const openRoute = await storeRoute(fields);
    const ScheduleScreen = () => <ScheduleDialog openRoute={openRoute} onClose={() => undefined} />;
    await showScreen(services, ScheduleScreen);
    return openRoute;
  }

  async function pickDate(timestamp) {
    const date = new Date(timestamp);
    if (Platform.OS === 'ios')
      return fireEventAsync(screen.UNSAFE_getAllByType(DateTimePicker)[0], 'valueChange', {}, date);
    jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(({ onValueChange }) => onValueChange({}, date));
    await pressButton('Date');
  }

  test('a picked date schedules the route', async () => {
    const openRoute = await showScheduleDialog();

    await pickDate('2027-01-14T05:30:00.000Z');
    await pressButton('Set departure');

    expect(openRoute.getState().route).toMatchObject({ status: 'scheduled', departureAt: '2027-01-14T05:30:00.000Z' });
  });

  test('a past date is refused with the reason', async () => {
    const openRoute = await showScheduleDialog();

    await pickDate('2027-01-12T09:00Z');
    await pressButton('Set departure');

    expect(screen.getByText(/This time has passed/)).toBeOnTheScreen();
    expect(openRoute.getState().route.departureAt).toBeNull();
  });

  test('a Sunday departure gets the driving-ban hint', async () => {
    await showScheduleDialog();

    await pickDate('2027-01-17T09:00Z');

    expect(screen.getByText(/driving ban until/)).toBeOnTheScreen();
  });

  test('clearing the date returns the route to saved', async () => {
    const openRoute = await showScheduleDialog({ status: 'scheduled', departureAt: getTimestampInDays(1) });

    await pressButton('Clear the date');

    expect(openRoute.getState().route).toMatchObject({ status: 'saved', departureAt: null });
  });
});

describe('Share', () => {
  async function showShareScreen(fields) {
    const { services, fakeApi, storeRoute } = await launchRouteServices();
    fakeApi.setHandler('POST /share', () => ({ code: 'ABCD2345', expiresAt: getTimestampInDays(30), revision: 1 }));
    const { route } = (await storeRoute(fields)).getState();
    await showScreen(services, ShareRouteScreen, { routeId: route.id });
  }

  test('the QR code holds the share code', async () => {
    await showShareScreen();

    expect(screen.UNSAFE_getByType(QRCode).props.value).toBe('ABCD2345');
  });

  test('the code can be copied', async () => {
    await showShareScreen();

    await pressButton('Copy code');

    expect(setStringAsync).toHaveBeenCalledWith('ABCD2345');
  });

  test('a route with an out-of-date geometry is not shared', async () => {
    await showShareScreen({ isGeometryStale: true });

    expect(screen.getByText('Not ready to share')).toBeOnTheScreen();
  });
});

describe('Import', () => {
  async function showImportScreen(cameraPermission = 'granted') {
    jest.spyOn(Camera, 'requestCameraPermissionsAsync').mockResolvedValue({ status: cameraPermission });
    const { services, fakeApi } = await launchRouteServices({ codeScanner: createExpoCodeScanner() });
    fakeApi.setHandler('POST /import/preview', ({ body }) => {
      if (body.code !== 'ABCD2345') throw createApiError('SHARE_CODE_INVALID');
      return { ...buildRouteContent(), ownerAlias: 'Dispatch' };
    });
    await showScreen(services, ImportRouteScreen);
    return fakeApi;
  }

  async function typeCode(text) {
    await fireEventAsync.changeText(screen.getByLabelText('Share code'), text);
    await flushUpdates();
  }

  async function scanCode(data) {
    await pressButton('Scan QR code');
    await fireEventAsync(screen.UNSAFE_getByType(CameraView), 'barcodeScanned', { data });
    await flushUpdates();
  }

  test('a scanned code shows the preview', async () => {
    await showImportScreen();

    await scanCode('ABCD2345');

    expect(screen.getByText('Shared by Dispatch')).toBeOnTheScreen();
  });

  test("another app's QR code is refused", async () => {
    await showImportScreen();

    await scanCode('https://example.com/menu');

    expect(screen.getByText('This QR code is not a Gabarit route.')).toBeOnTheScreen();
  });

  test('typing works after the camera is denied', async () => {
    await showImportScreen('denied');
    await pressButton('Scan QR code');

    await typeCode('abcd-2345');

    expect(screen.getByText('Shared by Dispatch')).toBeOnTheScreen();
  });

  test.each(['ZZZZ2345', 'ABCD2340'])('the code %s is invalid or expired', async (code) => {
    await showImportScreen();

    await typeCode(code);

    expect(screen.getByText('Code invalid or expired')).toBeOnTheScreen();
  });

  test('adding again after a network error repeats the same request', async () => {
    const fakeApi = await showImportScreen();
    await typeCode('ABCD2345');
    await pressButton('Add to my routes');

    await pressButton('Add to my routes');

    const [firstRequest, secondRequest] = fakeApi.listRequests('POST /import');
    expect(secondRequest.body).toEqual(firstRequest.body);
  });
});

describe('Unsent items', () => {
  async function showFailedSave() {
    const fixture = await launchRouteServices();
    fixture.fakeApi.setHandler('PUT /routes/:id', () => Promise.reject(createApiError('PAYLOAD_TOO_LARGE')));
    await fixture.storeRoute();
    await showScreen(fixture.services, PendingOpsScreen);
    return fixture;
  }

  test('a failed item shows its reason', async () => {
    await showFailedSave();

    expect(screen.getByText('This is too large to send.')).toBeOnTheScreen();
  });

  test('a successful retry empties the list', async () => {
    const { fakeApi } = await showFailedSave();
    fakeApi.setHandler('PUT /routes/:id', () => ({ revision: 1 }));

    await pressButton('Try again');

    expect(screen.getByText('Everything is sent')).toBeOnTheScreen();
  });

  test.each([
    ['Discard', 0],
    ['Cancel', 1],
  ])('answering %s to the discard question leaves %i items', async (answer, operationCount) => {
    const { account } = await showFailedSave();
    await pressButton('Discard');

    await pressButton(answer);

    expect(account.pendingOps.store.getState().operations).toHaveLength(operationCount);
  });
});
