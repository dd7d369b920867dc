import { measureLine } from '@gabarit/core/geometry/measuredLine';
import { getMetersPerPixel } from '@gabarit/core/map/mercator';
import type { Position } from '@gabarit/core/schemas/geometry';
import { memo, useMemo } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Polyline } from 'react-native-maps';
import type { MapLine } from '../mapView';
import { toGoogleCoordinate } from './googleCoordinates';

const DASH_LENGTH_PX = 10;

/** iOS creates an object for every dash of a line, visible or not. */
const MAX_DASH_COUNT = 1_000;

/** Android measures a dash in device pixels, and iOS in meters on the ground. */
function getDashPattern(coordinates: Position[], zoom: number): number[] {
  const length =
    Platform.OS === 'ios'
      ? Math.max(
          DASH_LENGTH_PX * getMetersPerPixel(coordinates[0][1], zoom),
          measureLine(coordinates).lengthM / MAX_DASH_COUNT,
        )
      : PixelRatio.getPixelSizeForLayoutSize(DASH_LENGTH_PX);
  return [length, length];
}

interface GoogleMapLineProps extends MapLine {
  /** The zoom for which a dashed line is drawn. Null for a solid line, which a zoom must not render again. */
  dashZoom: number | null;
}

export const GoogleMapLine = memo(function GoogleMapLine({
  coordinates,
  color,
  widthPx,
  zIndex,
  dashZoom,
}: GoogleMapLineProps) {
  const googleCoordinates = useMemo(() => coordinates.map(toGoogleCoordinate), [coordinates]);
  return (
    <Polyline
      coordinates={googleCoordinates}
      strokeColor={color}
      strokeWidth={widthPx}
      lineDashPattern={dashZoom === null ? undefined : getDashPattern(coordinates, dashZoom)}
      zIndex={zIndex}
    />
  );
});
