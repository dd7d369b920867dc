// Greedy clustering in screen space. Each pin, from the largest down, absorbs those whose label would overlap its
// own, and stays where it is. Invariant: no two resulting pins overlap. Clustering to centroids cannot promise that.
import Flatbush from 'flatbush';
import type { Position } from '../schemas/geometry';
import { projectPosition } from './mercator';

/** Above this zoom every structure has its own pin. */
export const MAX_CLUSTER_ZOOM = 16;

export interface Pin {
  position: Position;
  /** The number of structures that the pin stands for. */
  count: number;
}

/** The least distance between two pins. Zoomed out, it exceeds a label's size, to leave the TE networks in view. */
function getPinSpacing(zoom: number): { widthPx: number; heightPx: number } {
  if (zoom < 10) return { widthPx: 96, heightPx: 96 };
  return zoom <= 14 ? { widthPx: 84, heightPx: 64 } : { widthPx: 84, heightPx: 40 };
}

/** Partitions `pins` into groups that would overlap at `zoom`. The first pin of a group gives its position. */
export function groupOverlappingPins<Item extends Pin>(pins: readonly Item[], zoom: number): Item[][] {
  if (pins.length === 0) return [];
  const { widthPx, heightPx } = getPinSpacing(zoom);
  const sortedPins = [...pins].sort((left, right) => right.count - left.count);
  const pixels = sortedPins.map(({ position }) => projectPosition(position, zoom));
  const spatialIndex = new Flatbush(pixels.length);
  for (const [x, y] of pixels) spatialIndex.add(x, y);
  spatialIndex.finish();

  const isGrouped = new Uint8Array(pixels.length);
  const groups: Item[][] = [];
  pixels.forEach(([x, y], index) => {
    if (isGrouped[index]) return;
    const memberIndexes = spatialIndex
      .search(x - widthPx, y - heightPx, x + widthPx, y + heightPx, (memberIndex) => !isGrouped[memberIndex])
      .sort((left, right) => left - right);
    for (const memberIndex of memberIndexes) isGrouped[memberIndex] = 1;
    groups.push(memberIndexes.map((memberIndex) => sortedPins[memberIndex]));
  });
  return groups;
}

export function countStructures(pins: readonly Pin[]): number {
  return pins.reduce((total, { count }) => total + count, 0);
}
