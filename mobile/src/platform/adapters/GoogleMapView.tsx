import { useEffect, useEffectEvent, useImperativeHandle, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import MapView, { PROVIDER_GOOGLE } from 'react-native-maps';
import { computeFittingCamera, computeVisibleBox, NO_PADDING, type MapSize } from '../../components/map/camera';
import { useTheme } from '../../hooks/useTheme';
import type { MapViewProps } from '../mapView';
import { fromGoogleCoordinate, toGoogleCoordinate } from './googleCoordinates';
import { GoogleMapLine } from './GoogleMapLine';
import { GoogleMapMarker } from './GoogleMapMarker';
import { buildGoogleMapStyle } from './googleMapStyle';
import { useGoogleCamera } from './useGoogleCamera';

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
  // Android can report that the map is ready before its first layout.
  const mapSizeRef = useRef<MapSize>(useWindowDimensions());
  const [isReady, setIsReady] = useState(false);
  const [zoomLevel, setZoomLevel] = useState(Math.round(initialCamera.zoom));
  const appliedPadding = isReady ? padding : NO_PADDING;
  const moveCamera = useGoogleCamera(mapRef, appliedPadding);

  useImperativeHandle(ref, () => ({
    moveCamera,
    fitBoundingBox: (boundingBox) => moveCamera(computeFittingCamera(boundingBox, mapSizeRef.current, padding)),
  }));

  /** Google's own bounds leave out the padded edges, where the map shows between the controls. */
  async function reportViewport(): Promise<void> {
    // The call is rejected when the map unmounts before it returns.
    const googleCamera = await mapRef.current?.getCamera().catch(() => undefined);
    if (!googleCamera) return;
    const { center, zoom = initialCamera.zoom, heading } = googleCamera;
    const camera = { center: fromGoogleCoordinate(center), zoom, headingDeg: heading };
    setZoomLevel(Math.round(zoom));
    handlers.onViewportChange?.({ ...camera, boundingBox: computeVisibleBox(camera, mapSizeRef.current, padding) });
  }

  // Android repeats `onMapReady` at each return to the screen. The state reduces it to one call.
  const reportReady = useEffectEvent(() => {
    handlers.onReady?.();
    void reportViewport();
  });
  useEffect(() => {
    if (isReady) reportReady();
  }, [isReady]);

  return (
    <MapView
      ref={mapRef}
      testID="map"
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      customMapStyle={mapStyle}
      userInterfaceStyle={theme.isDark ? 'dark' : 'light'}
      initialCamera={{
        center: toGoogleCoordinate(initialCamera.center),
        zoom: initialCamera.zoom,
        heading: initialCamera.headingDeg ?? 0,
        pitch: 0,
      }}
      mapPadding={appliedPadding}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      poiClickEnabled={false}
      showsCompass={false}
      showsIndoors={false}
      showsMyLocationButton={false}
      rotateEnabled={false}
      pitchEnabled={false}
      onLayout={(event) => (mapSizeRef.current = event.nativeEvent.layout)}
      onMapReady={() => setIsReady(true)}
      onRegionChangeStart={(_region, { isGesture }) => isGesture && handlers.onUserPan?.()}
      onRegionChangeComplete={reportViewport}
      onPress={({ nativeEvent }) =>
        nativeEvent.action !== 'marker-press' && handlers.onPress?.(fromGoogleCoordinate(nativeEvent.coordinate))
      }
      onLongPress={({ nativeEvent }) => handlers.onLongPress?.(fromGoogleCoordinate(nativeEvent.coordinate))}
    >
      {/* A mounted polyline keeps its dash pattern, and on iOS its last coordinates, when they are removed. */}
      {lines
        .filter((line) => line.coordinates.length > 1)
        .map((line) => (
          <GoogleMapLine key={`${line.id}:${line.isDashed}`} {...line} dashZoom={line.isDashed ? zoomLevel : null} />
        ))}
      {/* Android reads a marker's z-index only when it creates the marker. */}
      {markers.map((marker) => (
        <GoogleMapMarker key={`${marker.id}:${marker.zIndex}`} marker={marker} />
      ))}
    </MapView>
  );
}
