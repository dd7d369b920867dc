import { getBoundingBox } from '@gabarit/core/geometry/boundingBox';
import { RADIANS_PER_DEGREE } from '@gabarit/core/geometry/distance';
import { getFittingZoom, projectPosition, unprojectPixel } from '@gabarit/core/map/mercator';
import type { BoundingBox } from '@gabarit/core/schemas/geometry';
import type { MapCamera, MapPadding } from '../../platform/mapView';

export const NO_PADDING: MapPadding = { top: 0, right: 0, bottom: 0, left: 0 };
export const CAMERA_ANIMATION_MS = 400;

const FIT_MARGIN_PX = 36;
const MIN_FIT_SIZE_PX = 48;
const MAX_FIT_ZOOM = 17;

export interface MapSize {
  width: number;
  height: number;
}

/** The north-up camera that shows `boundingBox` inside the uncovered area of a map. */
export function computeFittingCamera(boundingBox: BoundingBox, mapSize: MapSize, padding: MapPadding): MapCamera {
  const [westX, southY] = projectPosition([boundingBox[0], boundingBox[1]], 0);
  const [eastX, northY] = projectPosition([boundingBox[2], boundingBox[3]], 0);
  const widthPx = Math.max(MIN_FIT_SIZE_PX, mapSize.width - padding.left - padding.right - 2 * FIT_MARGIN_PX);
  const heightPx = Math.max(MIN_FIT_SIZE_PX, mapSize.height - padding.top - padding.bottom - 2 * FIT_MARGIN_PX);
  return {
    center: unprojectPixel([(westX + eastX) / 2, (southY + northY) / 2], 0),
    zoom: Math.min(MAX_FIT_ZOOM, getFittingZoom(boundingBox, widthPx, heightPx)),
    headingDeg: 0,
  };
}

/** The box around the whole map, its covered edges included. The camera centers on the uncovered area. */
export function computeVisibleBox(
  { center, zoom, headingDeg = 0 }: MapCamera,
  { width, height }: MapSize,
  padding: MapPadding,
): BoundingBox {
  const [centerX, centerY] = projectPosition(center, zoom);
  const leftPx = -(width + padding.left - padding.right) / 2;
  const topPx = (height + padding.top - padding.bottom) / 2;
  const sine = Math.sin(headingDeg * RADIANS_PER_DEGREE);
  const cosine = Math.cos(headingDeg * RADIANS_PER_DEGREE);
  const corners = [leftPx, leftPx + width].flatMap((x) =>
    [topPx, topPx - height].map((y) =>
      unprojectPixel([centerX + x * cosine + y * sine, centerY - x * sine + y * cosine], zoom),
    ),
  );
  const [west, south, east, north] = getBoundingBox(corners);
  return [Math.max(-180, west), south, Math.min(180, east), north];
}
