import { containsPosition, getBoundingBox, getBoundingBoxCenter, padBoundingBox } from '../geometry/boundingBox';
import { sliceLine, type MeasuredLine } from '../geometry/measuredLine';
import { MAX_VIEWPORT_SPAN_DEG, type BoundingBox } from '../schemas/geometry';

const ROUTE_WINDOW_STEP_M = 10_000;
const ROUTE_WINDOW_LENGTH_M = 30_000;
const ROUTE_PADDING_M = 500;

const MARGIN_SCALE = 1.5;
/** One degree under the API's limit, which rounding could otherwise exceed. */
const MAX_SPAN_DEG = MAX_VIEWPORT_SPAN_DEG - 1;
const MIN_SPAN_DEG = 0.001;

/** The box around the next 20 to 30 km of a route. It changes every 10 km. */
export function getRouteAheadBox(line: MeasuredLine, distanceAlongM: number): BoundingBox {
  const startM = Math.floor(distanceAlongM / ROUTE_WINDOW_STEP_M) * ROUTE_WINDOW_STEP_M;
  return padBoundingBox(getBoundingBox(sliceLine(line, startM, startM + ROUTE_WINDOW_LENGTH_M)), ROUTE_PADDING_M);
}

/** Grows a box, so that a small pan needs no new subscription, and keeps it inside what the API accepts. */
export function addAreaMargin(box: BoundingBox): BoundingBox {
  const [centerLng, lat] = getBoundingBoxCenter(box);
  const lng = Math.max(-180, Math.min(180, centerLng));
  const [halfWidthDeg, halfHeightDeg] = [box[2] - box[0], box[3] - box[1]].map(
    (spanDeg) => Math.min(MAX_SPAN_DEG, Math.max(MIN_SPAN_DEG, spanDeg * MARGIN_SCALE)) / 2,
  );
  return [
    Math.max(-180, lng - halfWidthDeg),
    Math.max(-90, lat - halfHeightDeg),
    Math.min(180, lng + halfWidthDeg),
    Math.min(90, lat + halfHeightDeg),
  ];
}

export function containsBox(outerBox: BoundingBox, [west, south, east, north]: BoundingBox): boolean {
  return containsPosition(outerBox, [west, south]) && containsPosition(outerBox, [east, north]);
}
