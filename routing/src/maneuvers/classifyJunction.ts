import type { Maneuver, TurnDirection } from '@gabarit/core/schemas/routePlan';
import {
  ArcFlag,
  getArcLengthM,
  getEdge,
  getRoadClass,
  getRoadLabel,
  hasArcFlag,
  isMinorRoad,
  listNextArcs,
  type RoadNetwork,
} from '../graph/roadGraph';
import { getArcTurnAngleDeg, isOneWay } from '../graph/turnGeometry';
import { FLARE_LENGTH_M } from './describeRoad';

const STRAIGHT_ANGLE_DEG = 20;
const SLIGHT_ANGLE_DEG = 50;
const SHARP_ANGLE_DEG = 125;
/** A main road can bend this much past minor roads without an instruction. */
const BEND_ANGLE_DEG = 65;
/** Two branches closer than this are easily confused. */
const SIMILAR_ANGLE_DEG = 35;

export type JunctionManeuver = Pick<Maneuver, 'type' | 'direction'>;

interface Branch {
  arc: number;
  angleDeg: number;
}

interface Junction {
  graph: RoadNetwork;
  incomingArc: number;
  taken: Branch;
  /** The other branches that can be entered, the straightest first. */
  others: Branch[];
}

export function getTurnDirection(angleDeg: number): TurnDirection {
  const magnitudeDeg = Math.abs(angleDeg);
  if (magnitudeDeg < STRAIGHT_ANGLE_DEG) return 'straight';
  if (magnitudeDeg < SLIGHT_ANGLE_DEG) return angleDeg > 0 ? 'slightRight' : 'slightLeft';
  if (magnitudeDeg < SHARP_ANGLE_DEG) return angleDeg > 0 ? 'right' : 'left';
  return angleDeg > 0 ? 'sharpRight' : 'sharpLeft';
}

/** The instruction for a junction that is no roundabout. Undefined where the driver simply follows the road. */
export function classifyJunction(
  graph: RoadNetwork,
  incomingArc: number,
  takenArc: number,
): JunctionManeuver | undefined {
  const others = listNextArcs(graph, incomingArc)
    .filter((arc) => arc !== takenArc)
    .map((arc) => ({ arc, angleDeg: getArcTurnAngleDeg(graph, incomingArc, arc) }))
    .sort((left, right) => Math.abs(left.angleDeg) - Math.abs(right.angleDeg));
  const taken = { arc: takenArc, angleDeg: getArcTurnAngleDeg(graph, incomingArc, takenArc) };
  const junction = { graph, incomingArc, taken, others };
  return classifyRamp(junction) ?? classifyTurn(junction);
}

function classifyRamp(junction: Junction): JunctionManeuver | undefined {
  const { graph, incomingArc, taken, others } = junction;
  const comesFromLink = isLink(graph, incomingArc);
  if (others.length === 0) {
    const joinsCarriageway = comesFromLink && isExpressway(graph, taken.arc) && !isLink(graph, taken.arc);
    return joinsCarriageway && isAhead(taken) ? { type: 'merge' } : undefined;
  }
  if (comesFromLink || !isLink(graph, taken.arc)) return undefined;
  const direction = isAhead(taken) ? getSide(junction) : getTurnDirection(taken.angleDeg);
  const entersMotorway =
    isMotorway(graph, taken.arc) && !isMotorway(graph, incomingArc) && !isOneWay(graph, incomingArc);
  if (isExpressway(graph, incomingArc) && !entersMotorway) return { type: 'offRamp', direction };
  return isExpressway(graph, taken.arc) ? { type: 'onRamp', direction } : undefined;
}

function classifyTurn(junction: Junction): JunctionManeuver | undefined {
  const { taken, others } = junction;
  const turn: JunctionManeuver = { type: 'turn', direction: getTurnDirection(taken.angleDeg) };
  if (!isAhead(taken) && !continuesRoad(junction, taken)) return turn;
  const rival = others.find((other) => isRival(junction, other));
  if (!rival) return undefined;
  return isAhead(taken) && isAhead(rival)
    ? { type: 'fork', direction: getSide({ ...junction, others: [rival] }) }
    : turn;
}

/** Whether a driver without an instruction might take `other`. */
function isRival(junction: Junction, other: Branch): boolean {
  const { graph, taken } = junction;
  const takenAngleDeg = Math.abs(taken.angleDeg);
  const extraAngleDeg = Math.abs(other.angleDeg) - takenAngleDeg;
  if (isRoundaboutFlare(graph, taken.arc) && isRoundaboutFlare(graph, other.arc)) return false;
  if (isMinorBranch(junction, other)) return takenAngleDeg > BEND_ANGLE_DEG && extraAngleDeg < SIMILAR_ANGLE_DEG;
  if (extraAngleDeg < SIMILAR_ANGLE_DEG) return true;
  return (
    Math.abs(other.angleDeg) < SHARP_ANGLE_DEG && !continuesRoad(junction, taken) && continuesRoad(junction, other)
  );
}

/**
 * Whether `other` looks smaller than the road before and after the junction. A main road beside a ramp does not, nor
 * does a link that goes straight on where the road turns.
 */
function isMinorBranch({ graph, incomingArc, taken }: Junction, other: Branch): boolean {
  if (isLink(graph, taken.arc) && !isMinorRoad(graph, getEdge(other.arc))) return false;
  if (isLink(graph, other.arc) && Math.abs(taken.angleDeg) - Math.abs(other.angleDeg) > STRAIGHT_ANGLE_DEG)
    return false;
  return getRank(graph, other.arc) > Math.max(getRank(graph, incomingArc), getRank(graph, taken.arc));
}

function isRoundaboutFlare(graph: RoadNetwork, arc: number): boolean {
  return (
    getArcLengthM(graph, arc) <= FLARE_LENGTH_M &&
    listNextArcs(graph, arc).some((nextArc) => hasArcFlag(graph, nextArc, ArcFlag.ROUNDABOUT))
  );
}

function continuesRoad({ graph, incomingArc }: Junction, { arc }: Branch): boolean {
  const incomingEdge = getEdge(incomingArc);
  const edge = getEdge(arc);
  if (graph.edgeWayIds[edge] === graph.edgeWayIds[incomingEdge]) return true;
  const incomingLabel = getRoadLabel(graph, incomingEdge);
  const { name, number } = getRoadLabel(graph, edge);
  if (number !== undefined && incomingLabel.number !== undefined) return number === incomingLabel.number;
  return name !== undefined && name === incomingLabel.name;
}

/** The side of the taken branch, relative to the straightest other one. */
function getSide({ taken, others }: Junction): TurnDirection {
  return taken.angleDeg > others[0].angleDeg ? 'slightRight' : 'slightLeft';
}

/** Lower is more important. A link ranks just below the roads of its class. */
function getRank(graph: RoadNetwork, arc: number): number {
  return 2 * graph.edgeRoadClasses[getEdge(arc)] + Number(isLink(graph, arc));
}

function isAhead({ angleDeg }: Branch): boolean {
  return Math.abs(angleDeg) < SLIGHT_ANGLE_DEG;
}

function isLink(graph: RoadNetwork, arc: number): boolean {
  return hasArcFlag(graph, arc, ArcFlag.LINK);
}

function isExpressway(graph: RoadNetwork, arc: number): boolean {
  return isMotorway(graph, arc) || getRoadClass(graph, getEdge(arc)) === 'trunk';
}

function isMotorway(graph: RoadNetwork, arc: number): boolean {
  return getRoadClass(graph, getEdge(arc)) === 'motorway';
}
