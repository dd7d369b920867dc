import type { Position } from '@gabarit/core/schemas/geometry';
import { useCallback, useEffect, useRef, useState, type RefObject } from 'react';
import type { MapCamera, MapHandle, MapViewport } from '../../platform/mapView';
import { useErrorToast } from '../useErrorToast';
import { useAccount } from '../useServices';

/** Wide enough to show the nearby TE networks, and close enough for most pins to show their limit. */
const USER_ZOOM = 13;

interface HomeCamera {
  viewport: MapViewport | null;
  moveCamera(camera: MapCamera): void;
  centerOnUser(position: Position): void;
  mapProps: {
    ref: RefObject<MapHandle | null>;
    initialCamera: MapCamera;
    onUserPan(): void;
    onViewportChange(viewport: MapViewport): void;
  };
}

/** Opens on the last region and remembers each new one. The first fix centers the map, unless the user has moved it. */
export function useHomeCamera(userPosition: Position | null): HomeCamera {
  const { mapPreferences } = useAccount();
  const showErrorToast = useErrorToast();
  const mapRef = useRef<MapHandle>(null);
  const isPositionedRef = useRef(false);
  const [initialCamera] = useState(mapPreferences.getState().camera);
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const moveCamera = useCallback((camera: MapCamera) => {
    isPositionedRef.current = true;
    mapRef.current?.moveCamera(camera);
  }, []);

  useEffect(() => {
    if (!viewport || !userPosition || isPositionedRef.current) return;
    isPositionedRef.current = true;
    mapRef.current?.moveCamera({ center: userPosition, zoom: USER_ZOOM }, 0);
  }, [viewport, userPosition]);

  return {
    viewport,
    moveCamera,
    centerOnUser: (center) => moveCamera({ center, zoom: Math.max(USER_ZOOM, viewport?.zoom ?? 0) }),
    mapProps: {
      ref: mapRef,
      initialCamera,
      onUserPan() {
        isPositionedRef.current = true;
      },
      onViewportChange(newViewport) {
        setViewport(newViewport);
        const { center, zoom } = newViewport;
        mapPreferences.saveState({ camera: { center, zoom } }).catch(showErrorToast);
      },
    },
  };
}
