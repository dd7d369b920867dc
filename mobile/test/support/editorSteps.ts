import { reassessCheck } from '@gabarit/core/conflicts/reassessCheck';
import { measureLine } from '@gabarit/core/geometry/measuredLine';
import { toPosition } from '@gabarit/core/geometry/position';
import { buildPosition, buildRoutePlan } from '@gabarit/core/testing/builders';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { Marker, Polyline } from 'react-native-maps';
import { RouteEditorScreen } from '../../src/screens/RouteEditorScreen';
import { fireCoordinateEvent, fireMapReady } from './mapEvents';
import { renderScreen } from './renderScreen';
import { launchSignedInServices } from './testServices';

// The sortable list reads its scroll offset through a native tag, which React Native's mock of ScrollView lacks.
ScrollView.prototype.getScrollableNode.mockReturnValue(1);

/** Straight legs through the request's points. Each point's road is named after its distance east, such as "Road 500". */
export function buildStraightPlan({ points, convoy }, overrides = {}) {
  const coordinates = points.map(toPosition);
  const { distancesAlongM, lengthM } = measureLine(coordinates);
  const snappedPoints = points.map((point, index) => ({
    ...point,
    roadName: `Road ${Math.round(measureLine([buildPosition(0), [point.lng, 47]]).lengthM)}`,
    distanceAlongM: distancesAlongM[index],
  }));
  return reassessCheck(buildRoutePlan({ coordinates, snappedPoints, ...overrides }), convoy, lengthM);
}

/** Opens a new draft on the real map adapter and long-presses a point at each of `eastDistancesM`. */
export async function openEditor(eastDistancesM = [], planOverrides = {}) {
  const launched = await launchSignedInServices();
  const { fakeApi } = launched.platform;
  fakeApi.setHandler('POST /route', ({ body }) => buildStraightPlan(body, planOverrides));
  fakeApi.setHandler('PUT /routes/:id', () => ({ revision: 1 }));
  const rendered = await renderScreen(launched.services, RouteEditorScreen);
  await fireMapReady();
  for (const eastM of eastDistancesM) await longPressMap(eastM);
  return { ...launched, ...rendered, fakeApi };
}

export function longPressMap(eastM) {
  return fireCoordinateEvent(screen.getByTestId('map'), 'longPress', buildPosition(eastM));
}

export function getMarker(label) {
  return screen.UNSAFE_getAllByType(Marker).find(({ props }) => props.accessibilityLabel === label);
}

export function getRouteLine() {
  return screen.UNSAFE_queryAllByType(Polyline).at(-1)?.props;
}

/** The rows of the Points tab, such as "Road 0, Start". */
export function listPointRows() {
  return screen.queryAllByLabelText(/, (Start|Via|End)/).map(({ props }) => props.accessibilityLabel.split(' · ')[0]);
}

export function pressButton(label) {
  return fireEventAsync.press(screen.getByLabelText(label));
}

export function pressText(text) {
  return fireEventAsync.press(screen.getByText(text));
}

export function typeText(label, text) {
  return fireEventAsync.changeText(screen.getByLabelText(label), text);
}

export async function typeConvoy() {
  const texts = { Length: '22', Width: '3.5', Height: '4.5', 'Gross weight': '60', Axles: '6' };
  for (const [label, text] of Object.entries(texts)) await typeText(label, text);
}
