import { findPasses, indexLine } from '@gabarit/core/geometry/indexedLine';
import { getBearingAlongDeg, getPositionAlong } from '@gabarit/core/geometry/measuredLine';
import type { Position } from '@gabarit/core/schemas/geometry';
import { MOTORWAY, type Interchange } from '../description/corridors';
import { locatePoint } from '../description/localPoint';
import type { Crossing } from './crossings';
import { buildSpline, findNearestPosition, movePosition, offsetLine } from './curves';
import { getRoadLabel, type RoadNetwork, type Way } from './way';

const CARRIAGEWAY_OFFSET_M = 11;

/** A ramp meets the carriageway this far from the bridge, and the crossing road this far from the carriageway. */
const RAMP_LENGTH_M = 520;
const RAMP_JUNCTION_OFFSET_M = 140;

/** The ramp's control points, from the carriageway to the crossing road. */
const RAMP_SHAPE = [
  { distanceFromBridgeM: 340, offsetM: 24 },
  { distanceFromBridgeM: 130, offsetM: 115 },
];

/** Adds both carriageways, each with its ramps and its toll booth. `crossings` are those of `centerLine`. */
export function addMotorway(network: RoadNetwork, centerLine: Position[], crossings: Crossing[]): void {
  const directions = [
    { positions: centerLine, destination: MOTORWAY.eastDestination },
    { positions: [...centerLine].reverse(), destination: MOTORWAY.westDestination },
  ];
  for (const { positions, destination } of directions) {
    const carriageway = buildCarriageway(positions, destination);
    network.ways.push(carriageway);
    network.taggedNodes.push({
      position: findNearestPosition(carriageway.positions, locatePoint(MOTORWAY.tollPlaza.point)),
      tags: { barrier: 'toll_booth', name: MOTORWAY.tollPlaza.name },
    });
    for (const crossing of crossings) {
      const interchange = MOTORWAY.interchanges.find(({ road }) => road === getRoadLabel(crossing.road));
      if (interchange) addRamps(network, carriageway, crossing, interchange);
    }
  }
}

function buildCarriageway(centerLine: Position[], destination: string): Way {
  const { ref, name } = MOTORWAY;
  return {
    tags: { highway: 'motorway', ref, name, destination, oneway: 'yes', lanes: '2', toll: 'yes' },
    positions: offsetLine(centerLine, CARRIAGEWAY_OFFSET_M),
    isIsolated: true,
  };
}

/** Adds one half of a diamond interchange: the exit before the crossing and the entry after it. */
function addRamps(network: RoadNetwork, carriageway: Way, crossing: Crossing, interchange: Interchange): void {
  const rampTags = { highway: 'motorway_link', oneway: 'yes' };
  const exitPositions = buildRamp(carriageway, crossing, -1);
  const entryPositions = buildRamp(carriageway, crossing, 1).reverse();
  const exitTags = { ...rampTags, destination: interchange.destination, 'destination:ref': interchange.road };
  const entryTags = { ...rampTags, destination: carriageway.tags.destination, 'destination:ref': MOTORWAY.ref };
  network.ways.push(
    { tags: exitTags, positions: exitPositions, isIsolated: true },
    { tags: entryTags, positions: entryPositions, isIsolated: true },
  );
  network.taggedNodes.push({
    position: exitPositions[0],
    tags: { highway: 'motorway_junction', ref: String(interchange.exitNumber) },
  });
}

/** The curve from the carriageway to the crossing road. `side` is -1 before the crossing and 1 after it. */
function buildRamp(carriageway: Way, crossing: Crossing, side: -1 | 1): Position[] {
  const line = indexLine(carriageway.positions);
  const [bridge] = findPasses(line, crossing.position, 2 * CARRIAGEWAY_OFFSET_M);

  function locateRampPoint(distanceFromBridgeM: number, offsetM: number): Position {
    const distanceAlongM = bridge.distanceAlongM + side * distanceFromBridgeM;
    return movePosition(getPositionAlong(line, distanceAlongM), getBearingAlongDeg(line, distanceAlongM) + 90, offsetM);
  }

  return buildSpline([
    findNearestPosition(carriageway.positions, locateRampPoint(RAMP_LENGTH_M, 0)),
    ...RAMP_SHAPE.map(({ distanceFromBridgeM, offsetM }) => locateRampPoint(distanceFromBridgeM, offsetM)),
    findNearestPosition(crossing.road.positions, locateRampPoint(0, RAMP_JUNCTION_OFFSET_M)),
  ]);
}
