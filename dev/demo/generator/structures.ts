import { findPasses, indexLine } from '@gabarit/core/geometry/indexedLine';
import { sliceLine } from '@gabarit/core/geometry/measuredLine';
import type { Position } from '@gabarit/core/schemas/geometry';
import { MOTORWAY, RAILWAY, RIVER, type CorridorKind } from '../description/corridors';
import { locatePoint } from '../description/localPoint';
import type { OsmTags } from '../description/road';
import { CROSSING_STRUCTURES, ROAD_SECTIONS, type CrossingStructure } from '../description/structures';
import { insertVertex, type Crossing } from './crossings';
import { getRoadLabel, type RoadNetwork, type Way } from './way';

const BRIDGE_TAGS = { bridge: 'yes', layer: '1' };
const ROAD_SPAN_M = 36;

/** `spanM` is the length of road that crosses the corridor. */
const CORRIDORS: Record<CorridorKind, { label: string; spanM: number }> = {
  river: { label: RIVER.name, spanM: 80 },
  railway: { label: RAILWAY.name, spanM: 30 },
  motorway: { label: MOTORWAY.ref, spanM: 80 },
};

/** Reaches both carriageways from the motorway's center line. */
const SECTION_SEARCH_RADIUS_M = 15;

function findStructure({ road }: Crossing, corridor: CorridorKind): CrossingStructure | undefined {
  return CROSSING_STRUCTURES.find(
    (structure) => structure.corridor === corridor && structure.road === getRoadLabel(road),
  );
}

/** Runs before `addBridges`, which replaces the ways that `crossings` refer to. */
export function addLevelCrossings(network: RoadNetwork, railway: Way, crossings: Crossing[]): void {
  for (const crossing of crossings) {
    const structure = findStructure(crossing, 'railway');
    if (structure?.level !== 'atGrade') continue;
    const { road, position } = crossing;
    insertVertex(road, position);
    insertVertex(railway, position);
    network.taggedNodes.push({ position, tags: { railway: 'level_crossing', name: structure.name } });
  }
}

/** Puts either the road or the corridor on a bridge at each crossing that is not at grade. */
export function addBridges(network: RoadNetwork, corridor: CorridorKind, crossings: Crossing[]): void {
  const { label, spanM } = CORRIDORS[corridor];
  for (const crossing of crossings) {
    const { position } = crossing;
    const road = getRoadLabel(crossing.road);
    const structure = findStructure(crossing, corridor);
    const tags = structure ? { 'bridge:name': structure.name, ...structure.limits } : undefined;
    const level = structure?.level ?? 'over';
    if (structure) network.structurePositions.set(structure.name, position);
    if (level === 'over') tagSection(network, road, position, spanM, { ...BRIDGE_TAGS, ...tags });
    if (level === 'under') {
      tagSection(network, road, position, spanM, { ...tags });
      tagSection(network, label, position, ROAD_SPAN_M, BRIDGE_TAGS);
    }
  }
}

export function addRoadSections(network: RoadNetwork): void {
  for (const { name, road, point, lengthM, tags } of ROAD_SECTIONS) {
    const position = locatePoint(point);
    network.structurePositions.set(name, position);
    tagSection(network, road, position, lengthM, tags.tunnel ? { ...tags, 'tunnel:name': name } : tags);
  }
}

/** Splits each way of `road` that passes `center` in three, and adds `tags` to the middle part. */
function tagSection(network: RoadNetwork, road: string, center: Position, lengthM: number, tags: OsmTags): void {
  network.ways = network.ways.flatMap((way) => {
    if (getRoadLabel(way) !== road) return [way];
    const line = indexLine(way.positions);
    const [pass] = findPasses(line, center, SECTION_SEARCH_RADIUS_M);
    if (!pass) return [way];
    const startM = pass.distanceAlongM - lengthM / 2;
    const endM = pass.distanceAlongM + lengthM / 2;
    return [
      { ...way, positions: sliceLine(line, 0, startM) },
      { tags: { ...way.tags, ...tags }, positions: sliceLine(line, startM, endM), isIsolated: true },
      { ...way, positions: sliceLine(line, endM, line.lengthM) },
    ];
  });
}
