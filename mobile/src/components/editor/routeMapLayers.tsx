import { compareSeverities } from '@gabarit/core/conflicts/severity';
import { containsPosition } from '@gabarit/core/geometry/boundingBox';
import { toPosition } from '@gabarit/core/geometry/position';
import { numberPoints } from '@gabarit/core/routes/numberPoints';
import type { BoundingBox, Point, Position } from '@gabarit/core/schemas/geometry';
import type { RoutePoint } from '@gabarit/core/schemas/route';
import type { AssessedStructure } from '@gabarit/core/schemas/routeCheck';
import type { TFunction } from 'i18next';
import { interpolateColor } from 'react-native-reanimated';
import type { Theme } from '../../constants/theme';
import type { MapLine, MapMarker } from '../../platform/mapView';
import { getPointKindLabel, PointPin } from './PointPin';

/** Above the TE networks' lines and the structures' pins. */
const ROUTE_Z_INDEX = 20;

/** A cell is about the size of a pin on a phone's screen. */
const PIN_GRID = { columnCount: 4, rowCount: 12 };

const FADED_LINE = { widthRatio: 0.6, landColorRatio: 0.6 };

/** Thins lines and mixes their color with the map's. Transparency would blend the stripes of a shared road. */
export function fadeLines(lines: MapLine[], { map }: Theme): MapLine[] {
  return lines.map((line) => ({
    ...line,
    color: interpolateColor(FADED_LINE.landColorRatio, [0, 1], [line.color, map.land], 'RGB', { gamma: 1 }),
    widthPx: line.widthPx * FADED_LINE.widthRatio,
  }));
}

/** The route's line on its casing. */
export function buildRouteLines(coordinates: Position[], { map }: Theme, isDimmed = false): MapLine[] {
  return [
    { id: 'routeCasing', coordinates, color: map.routeCasing, widthPx: 10, zIndex: ROUTE_Z_INDEX },
    {
      id: 'route',
      coordinates,
      color: isDimmed ? map.inactiveRoute : map.route,
      widthPx: 6,
      zIndex: ROUTE_Z_INDEX + 1,
    },
  ];
}

/** One marker per point, in the same order. */
export function buildPointMarkers(points: RoutePoint[], t: TFunction): MapMarker[] {
  return numberPoints(points).map((point) => ({
    id: `point:${point.id}`,
    position: toPosition(point),
    content: <PointPin point={point} />,
    contentKey: `${point.kind}:${point.viaNumber}`,
    accessibilityLabel: getPointKindLabel(point, t),
    zIndex: ROUTE_Z_INDEX,
  }));
}

/** Bounds the number of pins: keeps the first item in each cell of a grid over `viewport`. */
export function selectOnePerCell<Item extends { location: Point }>(items: Item[], viewport: BoundingBox): Item[] {
  const [west, south, east, north] = viewport;
  const itemsByCell = new Map<string, Item>();
  for (const item of items) {
    const position = item.location.coordinates;
    if (!containsPosition(viewport, position)) continue;
    const columnIndex = Math.floor(((position[0] - west) / (east - west)) * PIN_GRID.columnCount);
    const rowIndex = Math.floor(((position[1] - south) / (north - south)) * PIN_GRID.rowCount);
    const cellKey = `${columnIndex}:${rowIndex}`;
    if (!itemsByCell.has(cellKey)) itemsByCell.set(cellKey, item);
  }
  return [...itemsByCell.values()];
}

/** Where structures are too close for a pin each, the worst gets it. */
export function selectPinnedStructures<Item extends AssessedStructure>(
  structures: Item[],
  viewport: BoundingBox,
): Item[] {
  return selectOnePerCell(
    [...structures].sort((left, right) => compareSeverities(left.severity, right.severity)),
    viewport,
  );
}
