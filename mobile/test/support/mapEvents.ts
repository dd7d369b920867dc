import { act, fireEvent, screen } from '@testing-library/react-native';

/** Fires the native event after which react-native-maps renders its lines and markers. */
export async function fireMapReady() {
  const map = await screen.findByTestId('map');
  await act(async () => fireEvent(map, 'mapReady', { nativeEvent: {} }));
}

/** Fires a native event that carries a coordinate, such as `longPress` on the map or `dragEnd` on a marker. */
export async function fireCoordinateEvent(element, eventName, [longitude, latitude]) {
  await act(async () => fireEvent(element, eventName, { nativeEvent: { coordinate: { longitude, latitude } } }));
}
