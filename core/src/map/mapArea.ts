import { getBoundingBoxCenter } from '../geometry/boundingBox';
import { MAX_VIEWPORT_SPAN_DEG, type BoundingBox } from '../schemas/geometry';
import { MAX_ZOOM } from '../schemas/mapLayers';
import { getFittingZoom, projectPosition, unprojectPixel } from './mercator';

/** The extent and the whole zoom level for which a layer is loaded. */
export interface MapArea {
  boundingBox: BoundingBox;
  zoom: number;
}

/** A layer's response, and the parts of the requested area for which it is to be drawn. */
export interface LayerPart<Layer> {
  layer: Layer;
  boxes: BoundingBox[];
}

const GRID_SIZE_PX = 128;
const DEFAULT_VIEWPORT_SIZE_PX = 1_024;
const MAX_HALF_SPAN_DEG = Math.floor(MAX_VIEWPORT_SPAN_DEG / 2);

export function toZoomLevel(zoom: number): number {
  // A camera sent to zoom 14 can come to rest at 13.9999.
  return Math.max(0, Math.min(MAX_ZOOM, Math.floor(zoom + 0.01)));
}

export function deriveZoom(boundingBox: BoundingBox): number {
  return toZoomLevel(getFittingZoom(boundingBox, DEFAULT_VIEWPORT_SIZE_PX));
}

/** Keeps the middle of a box that is larger than the API accepts. */
function clampBoundingBox(boundingBox: BoundingBox): BoundingBox {
  const [west, south, east, north] = boundingBox.map((degrees) => Number(degrees.toFixed(6)));
  const [centerLng, centerLat] = getBoundingBoxCenter(boundingBox).map(Math.round);
  return [
    Math.max(west, centerLng - MAX_HALF_SPAN_DEG, -180),
    Math.max(south, centerLat - MAX_HALF_SPAN_DEG),
    Math.min(east, centerLng + MAX_HALF_SPAN_DEG, 180),
    Math.min(north, centerLat + MAX_HALF_SPAN_DEG),
  ];
}

/**
 * Grows a viewport to a pixel grid, so that a small pan or zoom needs no new request.
 * Returns null for a viewport that wraps around the antimeridian.
 */
export function getMapArea(viewport: { boundingBox: BoundingBox; zoom: number }): MapArea | null {
  const [west, south, east, north] = viewport.boundingBox;
  const zoom = toZoomLevel(viewport.zoom);

  function snapCorner(lng: number, lat: number, round: (value: number) => number): [number, number] {
    const [x, y] = projectPosition([lng, lat], zoom).map((value) => round(value / GRID_SIZE_PX) * GRID_SIZE_PX);
    return unprojectPixel([x, y], zoom);
  }

  const boundingBox = clampBoundingBox([...snapCorner(west, south, Math.floor), ...snapCorner(east, north, Math.ceil)]);
  return boundingBox[0] < boundingBox[2] && boundingBox[1] < boundingBox[3] ? { boundingBox, zoom } : null;
}
