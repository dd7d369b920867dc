import { getBoundingBoxCenter } from '@gabarit/core/geometry/boundingBox';
import { RADIANS_PER_DEGREE } from '@gabarit/core/geometry/distance';
import type { BoundingBox } from '@gabarit/core/schemas/geometry';
import type { MapCamera, MapPadding } from '../../platform/mapView';

export const NO_PADDING: MapPadding = { top: 0, right: 0, bottom: 0, left: 0 };
export const CAMERA_ANIMATION_MS = 400;

const TILE_SIZE_PX = 256;
const FIT_MARGIN_PX = 36;
const MIN_FIT_SIZE_PX = 48;
const MAX_FIT_ZOOM = 17;

/** The north-up camera that shows `boundingBox` inside the uncovered area of a map. */
export function computeFittingCamera(
  boundingBox: BoundingBox,
  mapSize: { width: number; height: number },
  padding: MapPadding,
): MapCamera {
  const [west, south, east, north] = boundingBox;
  const center = getBoundingBoxCenter(boundingBox);
  const widthPx = Math.max(MIN_FIT_SIZE_PX, mapSize.width - padding.left - padding.right - 2 * FIT_MARGIN_PX);
  const heightPx = Math.max(MIN_FIT_SIZE_PX, mapSize.height - padding.top - padding.bottom - 2 * FIT_MARGIN_PX);
  const mercatorHeightDeg = (north - south) / Math.cos(center[1] * RADIANS_PER_DEGREE);
  const pixelsPerDegree = Math.min(widthPx / (east - west), heightPx / mercatorHeightDeg);
  return { center, zoom: Math.min(MAX_FIT_ZOOM, Math.log2((pixelsPerDegree * 360) / TILE_SIZE_PX)), headingDeg: 0 };
}
