import { getBoundingBox, padBoundingBox } from '@gabarit/core/geometry/boundingBox';
import { toPosition } from '@gabarit/core/geometry/position';
import { getEligibleNetworks } from '@gabarit/core/regulation/networks';
import type { Position } from '@gabarit/core/schemas/geometry';
import type { RouteContent } from '@gabarit/core/schemas/route';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useTeLines } from '../../hooks/map/useTeLines';
import { useAccount } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import type { MapHandle, MapPadding, MapViewport } from '../../platform/mapView';
import { useRouteState } from './editorContext';
import { buildRouteLines, fadeLines } from './routeMapLayers';
import { useAddPoint } from './useAddPoint';
import { useEditorMarkers } from './useEditorMarkers';

/** Shows the streets around a single focused position. */
const FOCUS_MARGIN_M = 200;

interface EditorMapProps {
  padding: MapPadding;
  /** The camera moves to these positions each time the array changes. */
  focusedPositions: Position[];
  onSelectPoint(pointId: string): void;
}

export function listRoutePositions({ points, geometry }: RouteContent): Position[] {
  return [...points.map(toPosition), ...(geometry?.coordinates ?? [])];
}

export function EditorMap({ padding, focusedPositions, onSelectPoint }: EditorMapProps): ReactElement {
  const theme = useTheme();
  const { platform, mapPreferences } = useAccount();
  const addPoint = useAddPoint();
  const mapRef = useRef<MapHandle>(null);
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const isReady = viewport !== null;
  const geometry = useRouteState(({ route }) => route.geometry);
  const isGeometryStale = useRouteState(({ route }) => route.isGeometryStale);
  const networks = useRouteState(
    useShallow(({ route }) => (route.convoy ? getEligibleNetworks(route.convoy) : undefined)),
  );
  const teLines = useTeLines(viewport, networks);
  const markers = useEditorMarkers(viewport, onSelectPoint);
  const lines = useMemo(
    () =>
      geometry
        ? [...fadeLines(teLines, theme), ...buildRouteLines(geometry.coordinates, theme, isGeometryStale)]
        : teLines,
    [teLines, geometry, theme, isGeometryStale],
  );

  useEffect(() => {
    if (!isReady || focusedPositions.length === 0) return;
    mapRef.current?.fitBoundingBox(padBoundingBox(getBoundingBox(focusedPositions), FOCUS_MARGIN_M));
  }, [isReady, focusedPositions]);

  return (
    <platform.MapView
      ref={mapRef}
      initialCamera={mapPreferences.getState().camera}
      lines={lines}
      markers={markers}
      padding={padding}
      onLongPress={addPoint}
      onViewportChange={setViewport}
    />
  );
}
