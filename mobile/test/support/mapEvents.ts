import { act, fireEvent, screen } from '@testing-library/react-native';
import { nativeMapModule } from './nativeMap';

/** Fires the native event after which react-native-maps renders its lines and markers. */
export async function fireMapReady() {
  const map = await screen.findByTestId('map');
  await act(async () => fireEvent(map, 'mapReady', { nativeEvent: {} }));
}

/** Fires a native event that carries a coordinate, such as `longPress` on the map or `dragEnd` on a marker. */
export async function fireCoordinateEvent(element, eventName, [longitude, latitude]) {
  await act(async () => fireEvent(element, eventName, { nativeEvent: { coordinate: { longitude, latitude } } }));
}

/** Fires the native event that ends a pan or a zoom. */
export async function fireCameraIdle([longitude, latitude], zoom) {
  nativeMapModule.getCamera.mockResolvedValueOnce({ center: { longitude, latitude }, zoom, heading: 0, pitch: 0 });
  await act(async () => fireEvent(screen.getByTestId('map'), 'regionChangeComplete', { nativeEvent: {} }));
}
