import type { BoundingBox } from '@gabarit/core/schemas/geometry';
import Flatbush from 'flatbush';

/** Boxes are stored as 32-bit integers, which halves the size of an index. */
const UNITS_PER_DEGREE = 1e7;

const openIndexes = new WeakMap<Uint8Array, Flatbush>();

/** Builds a packed R-tree as bytes, which a snapshot can store. */
export function buildSpatialIndex(itemCount: number, getItemBox: (item: number) => BoundingBox): Uint8Array {
  if (itemCount === 0) return new Uint8Array(0);
  const index = new Flatbush(itemCount, undefined, Int32Array);
  for (let item = 0; item < itemCount; item++) index.add(...scaleBox(getItemBox(item)));
  index.finish();
  return new Uint8Array(index.data);
}

/** The items whose bounding box intersects `box`, in no particular order. */
export function searchSpatialIndex(indexBytes: Uint8Array, box: BoundingBox): number[] {
  if (indexBytes.length === 0) return [];
  let index = openIndexes.get(indexBytes);
  if (!index) {
    index = Flatbush.from(indexBytes.buffer, indexBytes.byteOffset);
    openIndexes.set(indexBytes, index);
  }
  return index.search(...scaleBox(box));
}

function scaleBox([west, south, east, north]: BoundingBox): BoundingBox {
  return [
    Math.floor(west * UNITS_PER_DEGREE),
    Math.floor(south * UNITS_PER_DEGREE),
    Math.ceil(east * UNITS_PER_DEGREE),
    Math.ceil(north * UNITS_PER_DEGREE),
  ];
}
