import type { PlacedStructure } from '../graph/placedStructure';
import type { RoadGraph } from '../graph/roadGraph';
import type { StructureTable } from '../graph/structureTable';

/** What an OSM file yields. It is stored with each snapshot, so that a new overlay needs no OSM file. */
export interface BaseGraph {
  graph: RoadGraph;
  osmStructures: PlacedStructure[];
}

/** The public data of every source, matched onto a base graph. */
export interface Overlay<Extension> {
  /** All structures, those of OSM included. */
  structures: PlacedStructure[];
  /** The TE networks of each edge, as `getNetworkMask` encodes them. */
  edgeNetworkMasks: Uint8Array;
  /** Data for the conflict check: any tree of JSON values and typed arrays. Threads share the typed arrays. */
  extension: Extension;
}

/** The read-only data that the search and the conflict check have in common. */
export interface Snapshot<Extension = unknown> {
  graph: RoadGraph;
  structures: StructureTable;
  edgeNetworkMasks: Uint8Array;
  extension: Extension;
}
