import type { BoundingBox } from '@gabarit/core/schemas/geometry';
import Flatbush from 'flatbush';

const openIndexes = new WeakMap<Uint8Array, Flatbush>();

/** Builds a packed R-tree as bytes, which a snapshot can store. */
export function buildSpatialIndex(itemCount: number, getItemBox: (item: number) => BoundingBox): Uint8Array {
  if (itemCount === 0) return new Uint8Array(0);
  const index = new Flatbush(itemCount);
  for (let item = 0; item < itemCount; item++) index.add(...getItemBox(item));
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
  return index.search(...box);
}
