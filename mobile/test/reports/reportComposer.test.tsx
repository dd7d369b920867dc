import { toPoint } from '@gabarit/core/geometry/position';
import { buildPosition, buildReport, buildStructure } from '@gabarit/core/testing/builders';
import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { createExpoFileStorage } from '../../src/platform/adapters/expoFileStorage';
import { createExpoPhotos } from '../../src/platform/adapters/expoPhotos';
import { MapScreen } from '../../src/screens/MapScreen';
import { ReportComposerScreen } from '../../src/screens/ReportComposerScreen';
import { pickImages, pressControl, sendObstacle, typeText } from '../support/composerSteps';
import { fireCoordinateEvent } from '../support/mapEvents';
import { nativeCameraModule, readImageFile } from '../support/nativePhotos';
import { renderScreen } from '../support/renderScreen';
import { createTestPlatform } from '../support/testPlatform';
import { launchServices, launchSignedInServices } from '../support/testServices';

jest.mock('expo-camera/build/ExpoCamera', () => require('../support/nativePhotos').NativeCameraView);
jest.mock('expo-camera/build/ExpoCameraManager', () => require('../support/nativePhotos').nativeCameraModule);
jest.mock('expo-image-picker/src/ExponentImagePicker', () => require('../support/nativePhotos').nativePickerModule);
jest.mock(
  'expo-image-manipulator/src/NativeImageManipulatorModule',
  () => require('../support/nativePhotos').nativeManipulatorModule,
);

// The phone's FormData, which unlike Node's accepts a file by its URI.
globalThis.FormData = require('react-native/Libraries/Network/FormData').default;

// A toast would otherwise start its exit animation in the middle of a slow test.
jest.useFakeTimers();

let platform;
let services;
beforeEach(async () => {
  platform = createTestPlatform({ photos: createExpoPhotos(), documentFiles: createExpoFileStorage(Paths.document) });
  platform.httpClient.defaults.transformRequest = [];
  platform.fakeApi.setHandler('POST /reports', ({ body }) => buildReport({ id: body.id }));
  ({ services } = await launchSignedInServices(platform));
});

const renderComposer = (params) => renderScreen(services, ReportComposerScreen, params);
const listSentReports = () => platform.fakeApi.listRequests('POST /reports').map(({ body }) => body);

describe('the form', () => {
  test('sends the type, text and measurement at the current position, then closes', async () => {
    const { navigationActions } = await renderComposer();
    typeText('Description', ' Fallen tree ');
    typeText('Clear height', '4,25');
    await pressControl('Laser');

    await sendObstacle();

    const measurements = [{ dimension: 'height', valueM: 4.25, method: 'laser' }];
    expect(listSentReports()).toMatchObject([
      { type: 'obstacle', text: 'Fallen tree', location: toPoint([2, 47]), measurements },
    ]);
    expect(navigationActions).toMatchObject([{ type: 'GO_BACK' }]);
  });

  test('asks for a type', async () => {
    await renderComposer();

    await pressControl('Send report');

    expect(screen.getByText('Choose what you saw.')).toBeOnTheScreen();
  });

  test.each([
    ['425', /^Enter a value from 0.50\sm to 10.00\sm/],
    ['4.25', 'Choose the method.'],
  ])('does not send a height of %s without a method', async (text, expectedError) => {
    await renderComposer();
    typeText('Clear height', text);

    await sendObstacle();

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(listSentReports()).toEqual([]);
  });

  test('keeps its text when the phone cannot store the report', async () => {
    await renderComposer();
    typeText('Description', 'Fallen tree');
    await pressControl('Obstacle');
    jest.spyOn(platform.keyValueStorage, 'setItem').mockRejectedValue(new Error('Disk full'));

    await pressControl('Send report');

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Description')).toHaveDisplayValue('Fallen tree');
  });

  test('asks before discarding typed text', async () => {
    const { navigationRef } = await renderComposer();
    typeText('Description', 'Fallen tree');

    await act(async () =>
      navigationRef.dispatch({ type: 'REPLACE', payload: { name: 'ScreenUnderTest', params: {} } }),
    );

    expect(screen.getByText('Discard this report?')).toBeOnTheScreen();
  });
});

describe('the position', () => {
  test('is not guessed without the location permission', async () => {
    platform.location.permission = 'denied';
    await renderComposer();

    await sendObstacle();

    expect(screen.getByText('Place the pin on the map.')).toBeOnTheScreen();
  });

  test('can be a pin on the map', async () => {
    platform.location.permission = 'denied';
    await renderComposer();
    await pressControl('Place the pin');
    await fireCoordinateEvent(screen.getByTestId('map'), 'press', [2.01, 47.02]);
    await pressControl('Use this position');

    await sendObstacle();

    expect(listSentReports()).toMatchObject([{ location: toPoint([2.01, 47.02]) }]);
  });

  test('is that of the structure from which the form was opened', async () => {
    const structure = buildStructure({ location: toPoint(buildPosition(900)) });
    await renderComposer({ structure });

    await sendObstacle();

    expect(listSentReports()).toMatchObject([{ structureId: structure.id, location: structure.location }]);
  });
});

describe('a nearby structure', () => {
  const structure = buildStructure({ name: 'Pont Neuf', location: toPoint(buildPosition(15)) });
  beforeEach(() => platform.fakeApi.setHandler('GET /structures', () => ({ structures: [structure], clusters: [] })));

  async function measureHeight() {
    await renderComposer();
    await screen.findByText('Pont Neuf');
    typeText('Clear height', '4.1');
    await pressControl('Sign');
  }

  test('is selected by a measurement that can describe it', async () => {
    await measureHeight();

    await sendObstacle();

    expect(listSentReports()).toMatchObject([{ structureId: structure.id }]);
  });

  test('can be declined', async () => {
    await measureHeight();

    await fireEventAsync.press(screen.getByText('Pont Neuf'));
    await sendObstacle();

    expect(listSentReports()).toMatchObject([{ structureId: null }]);
  });
});

describe('photos', () => {
  let uploadedImages;
  beforeEach(() => {
    uploadedImages = [];
    platform.fakeApi.setHandler('POST /reports/:id/photos', ({ body }) => {
      uploadedImages.push(readImageFile(body.getParts().find(({ fieldName }) => fieldName === 'photo')));
    });
  });

  test('from the camera are uploaded at 1600 px and JPEG 80', async () => {
    await renderComposer();
    await pressControl('Camera');
    fireEvent(screen.getByTestId('photoCamera'), 'cameraReady');
    await pressControl('Take the photo');

    await sendObstacle();

    await waitFor(() =>
      expect(uploadedImages).toEqual([{ width: 1_200, height: 1_600, format: 'jpeg', compress: 0.8 }]),
    );
  });

  test('from the library are reduced, and never enlarged', async () => {
    await renderComposer();
    await pickImages([
      { width: 6_400, height: 1_600 },
      { width: 640, height: 480 },
    ]);

    await sendObstacle();

    await waitFor(() => expect(uploadedImages.map(({ width }) => width)).toEqual([1_600, 640]));
  });

  test('survive a purge of the cache while the report is queued', async () => {
    platform.deviceStatus.setState({ isOnline: false });
    await renderComposer();
    await pickImages([{ width: 640, height: 480 }]);
    await sendObstacle();

    for (const file of Paths.cache.list()) file.delete();
    await act(async () => platform.deviceStatus.setState({ isOnline: true }));

    await waitFor(() => expect(uploadedImages).toHaveLength(1));
  });

  test('stop at five when the picker returns more', async () => {
    await renderComposer();

    await pickImages(Array(7).fill({ width: 640, height: 480 }));

    expect(screen.getByText('5 of 5')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Library')).toBeNull();
  });

  test('can be removed', async () => {
    await renderComposer();
    await pickImages([
      { width: 100, height: 100 },
      { width: 200, height: 200 },
    ]);

    await pressControl('Remove photo 1');
    await sendObstacle();

    await waitFor(() => expect(uploadedImages).toMatchObject([{ width: 200 }]));
  });

  test('are kept when another one is unreadable', async () => {
    await renderComposer();

    await pickImages([null, { width: 640, height: 480 }]);

    expect(screen.getByText(/could not be read/)).toBeOnTheScreen();
    expect(screen.getByText('1 of 5')).toBeOnTheScreen();
  });

  test('can still come from the library without the camera permission', async () => {
    nativeCameraModule.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
    await renderComposer();

    await pressControl('Camera');

    expect(screen.getByText(/Camera access is off/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Library')).toBeEnabled();
  });
});

describe('after the app is killed', () => {
  /** Restarts on the Map without unmounting the composer. Resolves to the params with which the Map reopens it. */
  async function relaunchApp() {
    ({ services } = await launchServices(platform));
    const { navigationActions } = await renderScreen(services, MapScreen);
    return navigationActions[0]?.payload.params;
  }

  test('an unsent form reopens with its text, measurement and position', async () => {
    await renderComposer({ position: [2.01, 47.02] });
    typeText('Description', 'Fallen tree');
    typeText('Clear height', '4,25');
    await pressControl('Laser');

    await renderComposer(await relaunchApp());
    await sendObstacle();

    expect(listSentReports()).toMatchObject([
      { text: 'Fallen tree', location: toPoint([2.01, 47.02]), measurements: [{ valueM: 4.25, method: 'laser' }] },
    ]);
  });

  test('the photo of an unsent form survives a purge of the cache', async () => {
    await renderComposer();
    await pickImages([{ width: 640, height: 480 }]);
    for (const file of Paths.cache.list()) file.delete();

    const { draft } = await relaunchApp();

    expect(draft.photos.map(readImageFile)).toMatchObject([{ width: 640 }]);
  });

  test('a sent form does not reopen', async () => {
    await renderComposer();
    typeText('Description', 'Fallen tree');
    await sendObstacle();

    expect(await relaunchApp()).toBeUndefined();
  });

  test('a discarded form does not reopen', async () => {
    await renderComposer();
    typeText('Description', 'Fallen tree');
    await screen.unmountAsync();

    expect(await relaunchApp()).toBeUndefined();
  });
});
