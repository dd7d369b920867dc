import {
  getEdge,
  getOppositeArc,
  listNextArcs,
  listOutgoingArcs,
  listTraversableArcs,
  type RoadNetwork,
} from '../graph/roadGraph';
import type { TurnRule } from '../graph/turnTable';
import { getNodeId, type OsmSource } from './osmSource';
import type { TurnRestriction } from './tags/parseTurnRestriction';

/** The bans of each turn restriction. A restriction whose members are missing or do not connect has none. */
export function resolveTurnRestrictions(graph: RoadNetwork, source: OsmSource): TurnRule[][] {
  const { turnRestrictions } = source.ways;
  const arcsByWayId = new Map<number, number[]>();
  for (const { fromWayIds } of turnRestrictions) fromWayIds.forEach((wayId) => arcsByWayId.set(wayId, []));
  graph.edgeWayIds.forEach((wayId, edge) => arcsByWayId.get(wayId)?.push(...listTraversableArcs(graph, edge)));

  return turnRestrictions.map((restriction) => {
    const paths = restriction.fromWayIds
      .flatMap((wayId) => arcsByWayId.get(wayId) ?? [])
      .flatMap((fromArc) => listApproaches(graph, source, restriction, fromArc))
      .flatMap((approach) => listExitArcs(graph, restriction, approach).map((toArc) => [...approach, toArc]));
    const bannedPaths = restriction.kind === 'no' ? paths : listDeviations(graph, paths);
    return bannedPaths.map((arcs) => ({ arcs, effect: 'ban' }));
  });
}

/** The paths from `fromArc` to the via node, or across every via way. */
function listApproaches(
  graph: RoadNetwork,
  source: OsmSource,
  { viaNodeId, viaWayIds }: TurnRestriction,
  fromArc: number,
): number[][] {
  if (viaWayIds.length === 0) return getNodeId(source, graph.arcHeads[fromArc]) === viaNodeId ? [[fromArc]] : [];
  const extendPath = (path: number[]): number[][] =>
    listNextArcs(graph, path[path.length - 1])
      .filter((arc) => viaWayIds.includes(getWayId(graph, arc)) && !path.includes(arc))
      .flatMap((arc) => [[...path, arc], ...extendPath([...path, arc])]);
  return extendPath([fromArc]).filter((path) =>
    viaWayIds.every((wayId) => path.some((arc) => getWayId(graph, arc) === wayId)),
  );
}

function listExitArcs(graph: RoadNetwork, restriction: TurnRestriction, approach: number[]): number[] {
  const lastArc = approach[approach.length - 1];
  return listOutgoingArcs(graph, graph.arcHeads[lastArc]).filter((arc) => {
    if (!restriction.toWayIds.includes(getWayId(graph, arc))) return false;
    // From a way to itself, only the restriction's value tells a U-turn from going straight on.
    const staysOnWay = getWayId(graph, arc) === getWayId(graph, lastArc);
    return !staysOnWay || restriction.isUTurn === (arc === getOppositeArc(lastArc));
  });
}

/** Every way of leaving the mandatory paths before their end. */
function listDeviations(graph: RoadNetwork, mandatoryPaths: number[][]): number[][] {
  const isMandatory = (arcs: number[]): boolean =>
    mandatoryPaths.some((path) => arcs.every((arc, index) => arc === path[index]));
  return mandatoryPaths
    .flatMap((path) => path.slice(1).map((_, index) => path.slice(0, index + 1)))
    .flatMap((prefix) =>
      listOutgoingArcs(graph, graph.arcHeads[prefix[prefix.length - 1]]).map((arc) => [...prefix, arc]),
    )
    .filter((arcs) => !isMandatory(arcs));
}

function getWayId(graph: RoadNetwork, arc: number): number {
  return graph.edgeWayIds[getEdge(arc)];
}
