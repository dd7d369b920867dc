import { MOTORWAY, RAILWAY, RIVER } from '../description/corridors';
import { buildCorridorLines } from './corridorLines';
import { findCrossings } from './crossings';
import { buildMainRoads } from './mainRoads';
import { addMinorRoads } from './minorRoads';
import { addMotorway } from './motorway';
import { createRandom } from './random';
import { addBridges, addLevelCrossings, addRoadSections } from './structures';
import type { RoadNetwork, Way } from './way';

const RANDOM_SEED = 20_060_504;

/** Builds the demo region from its description. Every call returns the same network. */
export function generateRoadNetwork(): RoadNetwork {
  const random = createRandom(RANDOM_SEED);
  const lines = buildCorridorLines();
  const river: Way = { tags: { waterway: 'river', name: RIVER.name }, positions: lines.river, isIsolated: true };
  const railway: Way = { tags: { railway: 'rail', name: RAILWAY.name }, positions: lines.railway, isIsolated: true };
  const motorwayCenterLine: Way = { tags: { ref: MOTORWAY.ref }, positions: lines.motorway };
  const roads = buildMainRoads(random);

  const riverCrossings = findCrossings([...roads, railway, motorwayCenterLine], lines.river);
  const railwayCrossings = findCrossings(roads, lines.railway);
  const motorwayCrossings = findCrossings(roads, lines.motorway);

  const network: RoadNetwork = { ways: [river, railway, ...roads], taggedNodes: [], structurePositions: new Map() };
  addMotorway(network, lines.motorway, motorwayCrossings);
  addLevelCrossings(network, railway, railwayCrossings);
  addBridges(network, 'river', riverCrossings);
  addBridges(network, 'railway', railwayCrossings);
  addBridges(network, 'motorway', motorwayCrossings);
  addRoadSections(network);
  addMinorRoads(network, random);
  return network;
}
