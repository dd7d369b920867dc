import { memo, useImperativeHandle, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Polyline, PROVIDER_GOOGLE, type Camera } from 'react-native-maps';
import { CAMERA_ANIMATION_MS, computeFittingCamera, NO_PADDING } from '../../components/map/camera';
import { useTheme } from '../../hooks/useTheme';
import type { MapCamera, MapLine, MapViewProps } from '../mapView';
import { fromGoogleCoordinate, toGoogleCoordinate } from './googleCoordinates';
import { GoogleMapMarker } from './GoogleMapMarker';
import { buildGoogleMapStyle } from './googleMapStyle';

const DASH_PATTERN = [12, 10];

const GoogleMapLine = memo(function GoogleMapLine({ coordinates, color, widthPx, isDashed, zIndex }: MapLine) {
  return (
    <Polyline
      coordinates={coordinates.map(toGoogleCoordinate)}
      strokeColor={color}
      strokeWidth={widthPx}
      lineDashPattern={isDashed ? DASH_PATTERN : undefined}
      zIndex={zIndex}
    />
  );
});

function toGoogleCamera({ center, zoom, headingDeg }: Partial<MapCamera>): Partial<Camera> {
  return { center: center && toGoogleCoordinate(center), zoom, heading: headingDeg };
}

export function GoogleMapView({
  ref,
  initialCamera,
  lines,
  markers,
  padding = NO_PADDING,
  ...handlers
}: MapViewProps): ReactElement {
  const theme = useTheme();
  const mapStyle = useMemo(() => buildGoogleMapStyle(theme), [theme]);
  const mapRef = useRef<MapView>(null);
  const mapSizeRef = useRef({ width: 0, height: 0 });
  const [isReady, setIsReady] = useState(false);

  useImperativeHandle(ref, () => {
    const moveCamera = (camera: Partial<MapCamera>, durationMs = CAMERA_ANIMATION_MS): void => {
      mapRef.current?.animateCamera(toGoogleCamera(camera), { duration: durationMs });
    };
    return {
      moveCamera,
      fitBoundingBox: (boundingBox) => moveCamera(computeFittingCamera(boundingBox, mapSizeRef.current, padding)),
    };
  });

  async function reportViewport(): Promise<void> {
    const map = mapRef.current;
    if (!map || !handlers.onViewportChange) return;
    const [camera, { southWest, northEast }] = await Promise.all([map.getCamera(), map.getMapBoundaries()]);
    handlers.onViewportChange({
      center: fromGoogleCoordinate(camera.center),
      zoom: camera.zoom ?? initialCamera.zoom,
      boundingBox: [southWest.longitude, southWest.latitude, northEast.longitude, northEast.latitude],
    });
  }

  function handleMapReady(): void {
    setIsReady(true);
    handlers.onReady?.();
    void reportViewport();
  }

  return (
    <MapView
      ref={mapRef}
      testID="map"
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      customMapStyle={mapStyle}
      initialCamera={{
        center: toGoogleCoordinate(initialCamera.center),
        zoom: initialCamera.zoom,
        heading: initialCamera.headingDeg ?? 0,
        pitch: 0,
      }}
      mapPadding={isReady ? padding : undefined}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsCompass={false}
      showsIndoors={false}
      rotateEnabled={false}
      pitchEnabled={false}
      onLayout={(event) => (mapSizeRef.current = event.nativeEvent.layout)}
      onMapReady={handleMapReady}
      onRegionChangeStart={(_region, { isGesture }) => isGesture && handlers.onUserPan?.()}
      onRegionChangeComplete={reportViewport}
      onPress={({ nativeEvent }) =>
        nativeEvent.action !== 'marker-press' && handlers.onPress?.(fromGoogleCoordinate(nativeEvent.coordinate))
      }
      onLongPress={({ nativeEvent }) => handlers.onLongPress?.(fromGoogleCoordinate(nativeEvent.coordinate))}
    >
      {/* iOS keeps drawing a polyline whose coordinates become empty, so such a line is unmounted. */}
      {lines.map((line) => line.coordinates.length > 1 && <GoogleMapLine key={line.id} {...line} />)}
      {markers.map((marker) => (
        <GoogleMapMarker key={marker.id} marker={marker} />
      ))}
    </MapView>
  );
}
