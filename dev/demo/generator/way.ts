import type { Position } from '@gabarit/core/schemas/geometry';
import type { OsmTags } from '../description/road';

/** Ways connect where they have a vertex at the same position. */
export interface Way {
  tags: OsmTags;
  positions: Position[];
  /** No generated street or lane joins or crosses an isolated way. */
  isIsolated?: boolean;
}

export interface TaggedNode {
  position: Position;
  tags: OsmTags;
}

/** The generator's stages each modify the network in place. */
export interface RoadNetwork {
  ways: Way[];
  taggedNodes: TaggedNode[];
  /** The position of each described structure, by name. */
  structurePositions: Map<string, Position>;
}

/** The identifier by which the description refers to a road: its number, or its name if it has none. */
export function getRoadLabel({ tags }: Way): string {
  return tags.ref ?? tags.name;
}

export function getStructurePosition(network: RoadNetwork, name: string): Position {
  const position = network.structurePositions.get(name);
  if (!position) throw new Error(`The demo region has no structure with name "${name}"`);
  return position;
}
