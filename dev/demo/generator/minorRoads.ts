// Lanes and streets by block subdivision: from a random position far enough from every way, a road is traced toward
// the nearest way and away from it. Invariant: a new road joins the network at one end or both, and crosses nothing.
import { getBearingDeg } from '@gabarit/core/geometry/distance';
import type { Position } from '@gabarit/core/schemas/geometry';
import { DEMO_BOUNDING_BOX } from '../demoLocations';
import { locatePoint } from '../description/localPoint';
import type { OsmTags } from '../description/road';
import { LANE_NAMES, STREET_NAMES, type NameParts } from '../description/roadNames';
import { TOWNS, type Town } from '../description/towns';
import { movePosition } from './curves';
import type { Random } from './random';
import { SegmentGrid } from './SegmentGrid';
import { traceRoad, type Trace, type TraceStyle } from './traceRoad';
import type { RoadNetwork, Way } from './way';

interface RoadStyle extends TraceStyle {
  highway: string;
  names: NameParts;
  oneWayProbability: number;
  /** The probability that a road which joins the network at one end only is kept. */
  deadEndProbability: number;
}

interface Seed {
  position: Position;
  /** The seed is dropped if a way passes within this distance. */
  clearanceM: number;
  style: RoadStyle;
}

const LANE: RoadStyle = {
  highway: 'unclassified',
  names: LANE_NAMES,
  stepM: 60,
  maxLengthM: 4_000,
  sideClearanceM: 110,
  bendDeg: 7,
  oneWayProbability: 0,
  deadEndProbability: 0.4,
};

const STREET: RoadStyle = {
  highway: 'residential',
  names: STREET_NAMES,
  stepM: 25,
  maxLengthM: 450,
  sideClearanceM: 32,
  bendDeg: 3,
  oneWayProbability: 0.12,
  deadEndProbability: 0.7,
};

const FARM_ROAD: RoadStyle = { ...LANE, stepM: 35, maxLengthM: 300, sideClearanceM: 60, deadEndProbability: 0.8 };
const SUBURBAN_STREET: RoadStyle = {
  ...STREET,
  maxLengthM: 900,
  sideClearanceM: 50,
  bendDeg: 4,
  deadEndProbability: 0.2,
};
const CUL_DE_SAC: RoadStyle = { ...STREET, maxLengthM: 50 };

/** Each pass subdivides the blocks that the previous one left. */
const LANE_PASSES = [
  { style: LANE, clearanceM: 900, seedCount: 2_000 },
  { style: LANE, clearanceM: 550, seedCount: 3_000 },
  { style: LANE, clearanceM: 330, seedCount: 2_000 },
  { style: FARM_ROAD, clearanceM: 130, seedCount: 3_000 },
];

const STREET_PASSES = [
  { style: SUBURBAN_STREET, clearanceM: 170, radiusFactor: 1.45, seedsPerKm2: 40 },
  { style: STREET, clearanceM: 95, radiusFactor: 1.2, seedsPerKm2: 90 },
  { style: STREET, clearanceM: 58, radiusFactor: 1.05, seedsPerKm2: 90 },
  { style: STREET, clearanceM: 38, radiusFactor: 0.4, seedsPerKm2: 260 },
  { style: CUL_DE_SAC, clearanceM: 50, radiusFactor: 1.25, seedsPerKm2: 25 },
];

export function addMinorRoads(network: RoadNetwork, random: Random): void {
  const grid = new SegmentGrid(network.ways);
  const seeds = [...listLaneSeeds(random), ...Object.values(TOWNS).flatMap((town) => listStreetSeeds(town, random))];
  for (const seed of seeds) {
    const way = growRoad(grid, seed, random);
    if (!way) continue;
    grid.addWay(way);
    network.ways.push(way);
  }
}

function listLaneSeeds(random: Random): Seed[] {
  const [west, south, east, north] = DEMO_BOUNDING_BOX;
  return LANE_PASSES.flatMap(({ style, clearanceM, seedCount }) =>
    Array.from({ length: seedCount }, (): Seed => {
      return { position: [random.getNumber(west, east), random.getNumber(south, north)], clearanceM, style };
    }),
  );
}

/** A uniform distance from the center makes the seeds, and so the streets, denser there. */
function listStreetSeeds(town: Town, random: Random): Seed[] {
  const center = locatePoint(town.center);
  return STREET_PASSES.flatMap(({ style, clearanceM, radiusFactor, seedsPerKm2 }) => {
    const radiusM = town.radiusM * radiusFactor;
    const seedCount = Math.round(Math.PI * (radiusM / 1_000) ** 2 * seedsPerKm2);
    return Array.from({ length: seedCount }, () => {
      const position = movePosition(center, random.getNumber(0, 360), random.getNumber(0, radiusM));
      return { position, clearanceM, style };
    });
  });
}

/** Traces a road through the seed, and inserts its junctions into the ways that it joins. */
function growRoad(grid: SegmentGrid, { position, clearanceM, style }: Seed, random: Random): Way | null {
  if (grid.findNearest(position, clearanceM)) return null;
  const nearest = grid.findNearest(position, 2 * clearanceM);
  if (!nearest) return null;

  const bearingDeg = getBearingDeg(position, nearest.position);
  const traces = [bearingDeg, bearingDeg + 180].map((traceDeg) => traceRoad(grid, position, traceDeg, style, random));
  const junctions = traces.flatMap(({ junction }) => junction ?? []);
  const isDeadEnd = junctions.length === 1;
  if (junctions.length === 0 || (isDeadEnd && !random.getBoolean(style.deadEndProbability))) return null;

  for (const junction of junctions) grid.insertVertex(junction);
  const [head, tail] = traces.map(shortenDeadEnd);
  return { tags: pickTags(style, isDeadEnd, random), positions: [...head.reverse(), position, ...tail] };
}

/** A dead end that stops just short of another way would look like a gap in the data. */
function shortenDeadEnd({ positions, junction }: Trace): Position[] {
  return junction ? positions : positions.slice(0, Math.floor(positions.length / 3));
}

function pickTags({ highway, names, oneWayProbability }: RoadStyle, isDeadEnd: boolean, random: Random): OsmTags {
  const tags = { highway, name: `${random.pickItem(names.prefixes)} ${random.pickItem(names.subjects)}` };
  return !isDeadEnd && random.getBoolean(oneWayProbability) ? { ...tags, oneway: 'yes' } : tags;
}
