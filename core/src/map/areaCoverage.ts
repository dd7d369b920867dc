import type { BoundingBox } from '../schemas/geometry';
import type { MapArea } from './mapArea';

/** Bounds the files that one camera move reads. */
const MAX_COVERING_AREA_COUNT = 24;

/** Lines simplified for a lower zoom than this lie visibly off their road once enlarged by more than a few levels. */
const MIN_ACCURATE_ZOOM = 11;
const MAX_ENLARGEMENT_LEVELS = 3;

function hasExtent([west, south, east, north]: BoundingBox): boolean {
  return west < east && south < north;
}

function intersectBoxes(left: BoundingBox, right: BoundingBox): BoundingBox {
  return [
    Math.max(left[0], right[0]),
    Math.max(left[1], right[1]),
    Math.min(left[2], right[2]),
    Math.min(left[3], right[3]),
  ];
}

/** The parts of `box` outside `removedBox`: at most four boxes. */
function subtractBox(box: BoundingBox, removedBox: BoundingBox): BoundingBox[] {
  const innerBox = intersectBoxes(box, removedBox);
  if (!hasExtent(innerBox)) return [box];
  const [west, south, east, north] = box;
  const [innerWest, innerSouth, innerEast, innerNorth] = innerBox;
  const parts: BoundingBox[] = [
    [west, south, innerWest, north],
    [innerEast, south, east, north],
    [innerWest, south, innerEast, innerSouth],
    [innerWest, innerNorth, innerEast, north],
  ];
  return parts.filter(hasExtent);
}

interface AreaCoverage {
  area: MapArea;
  /** The parts of the requested area that `area` supplies. No other coverage overlaps them. */
  boxes: BoundingBox[];
}

/**
 * Covers as much of `requestedArea` as `storedAreas` allow. Each part comes from the area with the nearest zoom, the
 * finer of two equally near, and then the earliest in `storedAreas`.
 */
export function coverArea(requestedArea: MapArea, storedAreas: readonly MapArea[]): AreaCoverage[] {
  const getZoomGap = ({ zoom }: MapArea): number => Math.abs(zoom - requestedArea.zoom);
  const minZoom = Math.min(MIN_ACCURATE_ZOOM, requestedArea.zoom - MAX_ENLARGEMENT_LEVELS);
  const rankedAreas = storedAreas
    .filter(({ zoom }) => zoom >= minZoom)
    .sort((left, right) => getZoomGap(left) - getZoomGap(right) || right.zoom - left.zoom);
  const coverages: AreaCoverage[] = [];
  let uncoveredBoxes = [requestedArea.boundingBox];
  for (const area of rankedAreas) {
    const boxes = uncoveredBoxes.map((box) => intersectBoxes(box, area.boundingBox)).filter(hasExtent);
    if (boxes.length === 0) continue;
    coverages.push({ area, boxes });
    if (coverages.length === MAX_COVERING_AREA_COUNT) break;
    uncoveredBoxes = uncoveredBoxes.flatMap((box) => subtractBox(box, area.boundingBox));
  }
  return coverages;
}

export function isCovered(box: BoundingBox, coveringBoxes: readonly BoundingBox[]): boolean {
  let uncoveredBoxes = [box];
  for (const coveringBox of coveringBoxes) {
    uncoveredBoxes = uncoveredBoxes.flatMap((uncoveredBox) => subtractBox(uncoveredBox, coveringBox));
  }
  return uncoveredBoxes.length === 0;
}
