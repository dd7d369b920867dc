import { getBearingDeg, getDistanceM } from '@gabarit/core/geometry/distance';
import type { Position } from '@gabarit/core/schemas/geometry';
import { COUNTRY_ROADS } from '../description/countryRoads';
import { locatePoint } from '../description/localPoint';
import type { Road } from '../description/road';
import { ROUNDABOUTS, type Roundabout } from '../description/roundabouts';
import { VALMORIN_ROADS } from '../description/valmorinRoads';
import { addBends, buildSpline, movePosition } from './curves';
import type { Random } from './random';
import { SegmentGrid } from './SegmentGrid';
import type { Way } from './way';

const BEND_AMPLITUDES_M: Record<string, number> = {
  trunk: 60,
  primary: 100,
  secondary: 170,
  tertiary: 240,
  unclassified: 240,
};
const RING_VERTEX_COUNT = 20;

/** The described roads and roundabouts, with a shared vertex wherever two of them cross. */
export function buildMainRoads(random: Random): Way[] {
  let ways = [
    ...VALMORIN_ROADS.map((road) => buildRoad(road, 0, random)),
    ...COUNTRY_ROADS.map((road) => buildRoad(road, BEND_AMPLITUDES_M[road.tags.highway], random)),
  ];
  connectCrossingRoads(ways);
  for (const roundabout of Object.values(ROUNDABOUTS)) ways = insertRoundabout(ways, roundabout);
  return ways;
}

function buildRoad({ tags, points, isIsolated }: Road, bendAmplitudeM: number, random: Random): Way {
  const controls = points.map((point) => locatePoint('center' in point ? point.center : point));
  const positions = buildSpline(bendAmplitudeM > 0 ? addBends(controls, bendAmplitudeM, random) : controls);
  return { tags, positions, isIsolated };
}

function connectCrossingRoads(ways: Way[]): void {
  const grid = new SegmentGrid([]);
  for (const way of ways) {
    for (let index = 1; index < way.positions.length; index++) {
      const crossing = grid.findCrossing(way.positions[index - 1], way.positions[index]);
      if (!crossing) continue;
      grid.insertVertex(crossing);
      way.positions.splice(index, 0, crossing.position);
    }
    grid.addWay(way);
  }
}

/** Cuts the roads that reach the roundabout's center, and ends them on its ring. */
function insertRoundabout(ways: Way[], { name, center, radiusM }: Roundabout): Way[] {
  const centerPosition = locatePoint(center);
  const ringBearingsDeg = Array.from({ length: RING_VERTEX_COUNT }, (_, index) => (index * 360) / RING_VERTEX_COUNT);

  /** `positions` lead away from the center. */
  function attachArm(positions: Position[]): Position[] {
    const outerPositions = positions.filter((position) => getDistanceM(position, centerPosition) > radiusM * 1.2);
    if (outerPositions.length === 0) return [];
    const bearingDeg = getBearingDeg(centerPosition, outerPositions[0]);
    ringBearingsDeg.push(bearingDeg);
    return [movePosition(centerPosition, bearingDeg, radiusM), ...outerPositions];
  }

  const cutWays = ways.flatMap((way) => {
    const centerIndex = way.positions.findIndex((position) => getDistanceM(position, centerPosition) === 0);
    if (centerIndex < 0) return [way];
    const inboundArm = attachArm(way.positions.slice(0, centerIndex).reverse()).reverse();
    const outboundArm = attachArm(way.positions.slice(centerIndex));
    return [inboundArm, outboundArm].filter((arm) => arm.length > 0).map((positions) => ({ ...way, positions }));
  });

  // Traffic circulates counterclockwise, which is by decreasing bearing.
  const ring = ringBearingsDeg
    .sort((left, right) => right - left)
    .map((bearingDeg) => movePosition(centerPosition, bearingDeg, radiusM));
  const tags = { highway: 'primary', junction: 'roundabout', name };
  return [...cutWays, { tags, positions: [...ring, ring[0]], isIsolated: true }];
}
