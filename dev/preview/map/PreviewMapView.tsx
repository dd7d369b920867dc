import 'maplibre-gl/dist/maplibre-gl.css';
import type { BoundingBox, Position } from '@gabarit/core/schemas/geometry';
import { CAMERA_ANIMATION_MS, computeFittingCamera, NO_PADDING } from '@gabarit/mobile/src/components/map/camera';
import { useServices } from '@gabarit/mobile/src/hooks/useServices';
import { useTheme } from '@gabarit/mobile/src/hooks/useTheme';
import type { MapCamera, MapViewport, MapViewProps } from '@gabarit/mobile/src/platform/mapView';
import { Map as MapLibreMap, type CameraOptions, type GeoJSONSource } from 'maplibre-gl';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { addBaseRoadLoader } from './baseRoads';
import { addPressListeners } from './longPress';
import { buildBaseLayers, buildMapStyle, toLineFeatures } from './mapStyle';
import { PreviewMarker } from './PreviewMarker';

/** MapLibre's tiles are 512 px wide and Google's 256 px. */
const ZOOM_OFFSET = 1;

function toCameraOptions({ center, zoom, headingDeg }: Partial<MapCamera>): CameraOptions {
  return {
    ...(center && { center }),
    ...(zoom !== undefined && { zoom: zoom - ZOOM_OFFSET }),
    ...(headingDeg !== undefined && { bearing: headingDeg }),
  };
}

function getViewport(map: MapLibreMap): MapViewport {
  return {
    center: map.getCenter().toArray(),
    zoom: map.getZoom() + ZOOM_OFFSET,
    boundingBox: map.getBounds().toArray().flat() as BoundingBox,
  };
}

export function PreviewMapView({
  ref,
  initialCamera,
  lines,
  markers,
  padding = NO_PADDING,
  ...handlers
}: MapViewProps): ReactElement {
  const theme = useTheme();
  const { publicApi } = useServices();
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibreMap | null>(null);
  const reportPress = useEffectEvent((position: Position) => handlers.onPress?.(position));
  const reportLongPress = useEffectEvent((position: Position) => handlers.onLongPress?.(position));
  const reportUserPan = useEffectEvent(() => handlers.onUserPan?.());
  const reportReady = useEffectEvent(() => handlers.onReady?.());
  const reportViewport = useEffectEvent((viewport: MapViewport) => handlers.onViewportChange?.(viewport));
  const createMap = useEffectEvent((container: HTMLElement) =>
    new MapLibreMap({
      container,
      style: buildMapStyle(theme),
      attributionControl: false,
      dragRotate: false,
      fadeDuration: 0,
      ...toCameraOptions(initialCamera),
    }).setPadding(padding),
  );

  useImperativeHandle(ref, () => {
    const moveCamera = (camera: Partial<MapCamera>, duration = CAMERA_ANIMATION_MS): void => {
      map?.easeTo({ ...toCameraOptions(camera), padding, duration });
    };
    return {
      moveCamera,
      fitBoundingBox(boundingBox) {
        if (map) moveCamera(computeFittingCamera(boundingBox, map.getContainer().getBoundingClientRect(), padding));
      },
    };
  });

  useEffect(() => {
    const container = containerRef.current!;
    const newMap = createMap(container);
    // End-to-end tests project positions and read the drawn lines through this property.
    Object.assign(container, { map: newMap });
    addPressListeners(
      newMap,
      (position) => reportPress(position),
      (position) => reportLongPress(position),
    );
    newMap.on('dragstart', () => reportUserPan());
    newMap.once('style.load', () => setMap(newMap));
    return () => newMap.remove();
  }, []);

  useEffect(() => {
    if (!map) return;
    // A covered screen has no size in the browser, and its viewport is meaningless.
    map.on('moveend', () => map.getContainer().clientWidth > 0 && reportViewport(getViewport(map)));
    addBaseRoadLoader(map, publicApi, () => getViewport(map));
    reportReady();
    reportViewport(getViewport(map));
  }, [map, publicApi]);

  useEffect(() => {
    map?.getSource<GeoJSONSource>('lines')?.setData(toLineFeatures(lines));
  }, [map, lines]);

  useEffect(() => {
    for (const { id, paint = {} } of buildBaseLayers(theme)) {
      for (const [name, value] of Object.entries(paint)) map?.setPaintProperty(id, name, value);
    }
  }, [map, theme]);

  return (
    <div
      ref={containerRef}
      data-testid="map"
      data-ready={map !== null}
      style={{ position: 'absolute', inset: 0, zIndex: 0, background: theme.map.land }}
    >
      {map && markers.map((marker) => <PreviewMarker key={marker.id} map={map} marker={marker} />)}
    </div>
  );
}
