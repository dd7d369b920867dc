import { NumberList } from '../graph/NumberList';
import { INCOMING_WEIGHT, LINK_SIZE, NO_ARC_WEIGHT, OUTGOING_WEIGHT, type ContractionGraph } from './ContractionGraph';

/** An entry is two integers: a higher node with the flags of the directions that exist, and their common weight. */
export const ENTRY_SIZE = 2;
export const ENTRY_WEIGHT = 1;
export const CLIMBS = 1;
export const DESCENDS = 2;
export const FLAG_BIT_COUNT = 2;

/** The arcs between `node` and higher nodes fill `entries` from `firstEntries[node]` to `firstEntries[node + 1]`. */
export interface UpwardGraph {
  firstEntries: Uint32Array;
  entries: Int32Array;
}

/** Most links weigh the same both ways, or are one-way, and take a single entry. */
export function packUpwardGraph({ nodeCount, links, starts, ends }: ContractionGraph): UpwardGraph {
  const firstEntries = new Uint32Array(nodeCount + 1);
  const entries = new NumberList(Int32Array);
  const addEntry = (higherNode: number, flags: number, weight: number): void => {
    if (weight === NO_ARC_WEIGHT) return;
    entries.push((higherNode << FLAG_BIT_COUNT) | flags);
    entries.push(weight);
  };
  for (let node = 0; node < nodeCount; node++) {
    for (let link = starts[node]; link < ends[node]; link += LINK_SIZE) {
      const isSymmetric = links[link + OUTGOING_WEIGHT] === links[link + INCOMING_WEIGHT];
      addEntry(links[link], isSymmetric ? CLIMBS | DESCENDS : CLIMBS, links[link + OUTGOING_WEIGHT]);
      if (!isSymmetric) addEntry(links[link], DESCENDS, links[link + INCOMING_WEIGHT]);
    }
    firstEntries[node + 1] = entries.length;
  }
  return { firstEntries, entries: entries.toArray() };
}
