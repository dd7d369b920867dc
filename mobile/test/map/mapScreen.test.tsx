import { toLineString, toPoint } from '@gabarit/core/geometry/position';
import { buildPosition, buildReport, buildStructure } from '@gabarit/core/testing/builders';
import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import { act, fireEvent, renderAsync, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import MapView, { Polyline } from 'react-native-maps';
import { LIGHT_THEME } from '../../src/constants/theme';
import { GoogleMapView } from '../../src/platform/adapters/GoogleMapView';
import { MapScreen } from '../../src/screens/MapScreen';
import { createApiError } from '../support/fakes/fakeApi';
import { fireCameraIdle, fireCoordinateEvent, fireMapReady } from '../support/mapEvents';
import { renderScreen } from '../support/renderScreen';
import { launchSignedInServices } from '../support/testServices';

jest.useFakeTimers();
const animateCamera = jest.spyOn(MapView.prototype, 'animateCamera').mockImplementation(() => {});
const setCamera = jest.spyOn(MapView.prototype, 'setCamera').mockImplementation(() => {});
beforeEach(() => jest.clearAllMocks());

const STRUCTURE = buildStructure({ name: 'Vieux Pont', maxHeightM: 4.3 });
const STRUCTURE_LABEL = 'Vieux Pont, 4.30 m';
const ROAD = toLineString([buildPosition(-900), buildPosition(900)]);
const TE_SECTIONS = [
  { id: '1TE:0', category: '1TE', geometry: ROAD, prescription: 'Passage de nuit' },
  { id: 'TE72:0', category: 'TE72', geometry: ROAD },
  { id: '1TE+TE72:0', category: '1TE', sharedWith: ['TE72'], geometry: ROAD },
];

/** `arrange` changes the phone or the API before the screen opens. */
async function renderMap(arrange = () => {}) {
  const launch = await launchSignedInServices();
  const { fakeApi } = launch.platform;
  const cluster = { location: toPoint([2.02, 47.02]), count: 7, expansionZoom: 15 };
  fakeApi.setHandler('GET /te-sections', () => ({ teSections: TE_SECTIONS }));
  fakeApi.setHandler('GET /structures', () => ({ structures: [STRUCTURE], clusters: [cluster] }));
  fakeApi.setHandler('GET /reports', () => ({ reports: [buildReport()], isTruncated: false }));
  fakeApi.setHandler('GET /datasets', () => ({ datasets: [{ provider: 'ignTe', label: 'Demo data' }] }));
  await arrange(launch);
  const rendering = await renderScreen(launch.services, MapScreen);
  await fireMapReady();
  await screen.findByLabelText(STRUCTURE_LABEL);
  return { ...launch, ...rendering };
}

async function renderMapWithReport() {
  const { platform } = await renderMap();
  await act(async () => platform.sockets.openedSockets[0].acceptConnection());
  return screen.findByLabelText('Obstacle');
}

function listLineWidths(category) {
  const lines = screen.UNSAFE_queryAllByType(Polyline).map(({ props }) => props);
  return lines.filter((line) => line.strokeColor === LIGHT_THEME.teColors[category]).map((line) => line.strokeWidth);
}

async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

function denyLocation({ platform }) {
  platform.location.permission = 'denied';
}

test('turning a network off removes only its lines', async () => {
  await renderMap();

  await pressControl('checkbox', '1TE network');

  expect(screen.UNSAFE_getByType(Polyline).props.strokeColor).toBe(LIGHT_THEME.teColors.TE72);
});

test('a network beneath another is wide enough to show on both sides', async () => {
  await renderMap();

  expect(Math.max(...listLineWidths('1TE'))).toBeGreaterThan(listLineWidths('TE72')[0] + 4);
});

test('a tap on a network shows its prescriptions', async () => {
  await renderMap();

  await fireCoordinateEvent(screen.getByTestId('map'), 'press', buildPosition(600, 50));

  expect(await screen.findByText('Passage de nuit')).toBeOnTheScreen();
});

test('a layer of 1,000 lines is cut to under 300 views, with a hint to zoom in', async () => {
  const teSections = Array.from({ length: 1_000 }, (_, index) => ({ ...TE_SECTIONS[1], id: `TE72:${index}` }));

  await renderMap(({ platform }) => platform.fakeApi.setHandler('GET /te-sections', () => ({ teSections })));

  expect(listLineWidths('TE72').length).toBeLessThan(300);
  expect(screen.getByText('Zoom in to see every section')).toBeOnTheScreen();
});

test('a tap on a pin opens its structure', async () => {
  const { navigationActions } = await renderMap();

  await fireCoordinateEvent(screen.getByLabelText(STRUCTURE_LABEL), 'press', buildPosition(0));

  expect(navigationActions).toMatchObject([{ payload: { name: 'StructureDetail', params: { structure: STRUCTURE } } }]);
});

test('a tap on a cluster zooms to where it splits', async () => {
  await renderMap();

  await fireCoordinateEvent(screen.getByLabelText('7 structures, zoom in'), 'press', [2.02, 47.02]);

  expect(animateCamera.mock.lastCall[0]).toEqual({ center: { longitude: 2.02, latitude: 47.02 }, zoom: 15 });
});

test('a report on a structure does not cover its pin', async () => {
  const reportMarker = await renderMapWithReport();

  expect(reportMarker.props.coordinate).not.toEqual(screen.getByLabelText(STRUCTURE_LABEL).props.coordinate);
});

test('the reports toggle hides the reports', async () => {
  await renderMapWithReport();

  await pressControl('switch', 'Show reports');

  expect(screen.queryByLabelText('Obstacle')).toBeNull();
});

test('only the first fix centers the map', async () => {
  const { platform } = await renderMap();

  for (const lng of [3, 4]) await act(async () => platform.location.emitFix({ lng, lat: 48 }));

  expect(setCamera.mock.calls).toMatchObject([[{ center: { longitude: 3, latitude: 48 } }]]);
});

test('without location permission the map reopens on the last region', async () => {
  const { services } = await renderMap(denyLocation);
  await fireCameraIdle([4.8, 45.7], 11);
  await screen.unmountAsync();

  await renderScreen(services, MapScreen);

  expect(screen.getByTestId('map').props.initialCamera).toMatchObject({ center: { longitude: 4.8 }, zoom: 11 });
});

test('locating without permission explains how to allow it', async () => {
  await renderMap(denyLocation);

  await pressControl('button', 'Centre on my position');

  expect(screen.getByText('Allow location access to see your position.')).toBeOnTheScreen();
});

test('offline, a closer view of a viewed area keeps its layers', async () => {
  const { platform } = await renderMap();
  await act(async () => platform.deviceStatus.setState({ isOnline: false }));

  await fireCameraIdle(buildPosition(100), 16);

  await waitFor(() => expect(screen.queryByLabelText('7 structures, zoom in')).toBeNull());
  expect(screen.getByLabelText(STRUCTURE_LABEL)).toBeOnTheScreen();
  expect(listLineWidths('TE72')).toHaveLength(1);
});

test.each([
  ['never viewed', [5, 45], 13],
  ['viewed only in part', [2, 47], 10],
])('offline, an area %s says that structures may be missing', async (_name, center, zoom) => {
  const { platform } = await renderMap();
  await act(async () => platform.deviceStatus.setState({ isOnline: false }));

  await fireCameraIdle(center, zoom);

  expect(await screen.findByText(/structures may be missing/)).toBeOnTheScreen();
});

test('a layer that failed loads on retry', async () => {
  const getTeLayer = jest.fn(() => ({ teSections: TE_SECTIONS })).mockRejectedValueOnce(createApiError('RATE_LIMITED'));
  await renderMap(({ platform }) => platform.fakeApi.setHandler('GET /te-sections', getTeLayer));

  await pressControl('button', 'Map data missing. Retry');

  await waitFor(() => expect(listLineWidths('TE72')).toHaveLength(1));
});

test('the credit carries the label of the imported data', async () => {
  await renderMap();

  expect(await screen.findByText('Demo data · © IGN')).toBeOnTheScreen();
});

describe('GoogleMapView', () => {
  async function renderAdapter(props) {
    await renderAsync(
      <GoogleMapView initialCamera={{ center: [2, 47], zoom: 13 }} lines={[]} markers={[]} {...props} />,
    );
    fireEvent(screen.getByTestId('map'), 'layout', { nativeEvent: { layout: { width: 400, height: 800 } } });
    await fireMapReady();
  }

  test('reports readiness once when Android repeats the event', async () => {
    const onReady = jest.fn();
    await renderAdapter({ onReady });

    await fireMapReady();

    expect(onReady).toHaveBeenCalledTimes(1);
  });

  test('includes the padded edge in the viewport', async () => {
    const onViewportChange = jest.fn();

    await renderAdapter({ onViewportChange, padding: { top: 0, right: 200, bottom: 0, left: 0 } });

    const [west, , east] = onViewportChange.mock.lastCall[0].boundingBox;
    expect((east - 2) / (2 - west)).toBeCloseTo(300 / 100);
  });

  test('gives dashes in meters on iOS and in device pixels on Android', async () => {
    await renderAdapter({
      lines: [{ id: 'line', coordinates: ROAD.coordinates, color: 'blue', widthPx: 4, isDashed: true }],
    });

    const [dashLength] = screen.UNSAFE_getByType(Polyline).props.lineDashPattern;

    expect(dashLength).toBeCloseTo(Platform.OS === 'ios' ? 130 : 20, 0);
  });
});
