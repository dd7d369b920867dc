import { useEffect, useRef, type RefObject } from 'react';
import type MapView from 'react-native-maps';
import type { Camera } from 'react-native-maps';
import { CAMERA_ANIMATION_MS } from '../../components/map/camera';
import type { MapHandle, MapPadding } from '../mapView';
import { toGoogleCoordinate } from './googleCoordinates';

/** Returns the function that moves the camera. `padding` is the one that the native map has. */
export function useGoogleCamera(
  mapRef: RefObject<MapView | null>,
  { top, right, bottom, left }: MapPadding,
): MapHandle['moveCamera'] {
  const animationRef = useRef<{ camera: Partial<Camera>; endTimeMs: number }>({ camera: {}, endTimeMs: 0 });

  // On Android a change of padding stops the running animation, so it is resumed once the padding is applied.
  useEffect(() => {
    const frameId = requestAnimationFrame(() => {
      const { camera, endTimeMs } = animationRef.current;
      const duration = endTimeMs - Date.now();
      if (duration > 0) mapRef.current?.animateCamera(camera, { duration });
    });
    return () => cancelAnimationFrame(frameId);
  }, [mapRef, top, right, bottom, left]);

  return ({ center, zoom, headingDeg }, durationMs = CAMERA_ANIMATION_MS) => {
    const camera = { center: center && toGoogleCoordinate(center), zoom, heading: headingDeg };
    animationRef.current = { camera, endTimeMs: Date.now() + durationMs };
    // `animateCamera` replaces a duration of 0 with 500 ms.
    if (durationMs === 0) mapRef.current?.setCamera(camera);
    else mapRef.current?.animateCamera(camera, { duration: durationMs });
  };
}
