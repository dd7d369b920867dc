import { DisjointSets } from '../../graph/DisjointSets';
import { getArcLengthM, getEdge, listNextArcs, shareRoadName, type RoadNetwork } from '../../graph/roadGraph';
import type { LimitZone } from './limitZones';
import { getLimitKey } from './structureDraft';

/** Mappers often leave an order off the roundabouts and junctions along its road. */
const MAX_GAP_M = 100;

/** Joins the zones of one traffic order that follow each other on one road, so that it is listed and alerted once. */
export function joinTrafficOrders(graph: RoadNetwork, zones: LimitZone[]): LimitZone[] {
  const orderArcs = zones.flatMap(({ arcs, limits, isTrafficOrder }, zoneIndex) => {
    const orderKey = limits.map((limit) => `${getLimitKey(limit)}/${limit.exemption}`).join();
    return isTrafficOrder ? arcs.map((arc) => ({ arc, orderKey, zoneIndex })) : [];
  });
  const zoneIndexes = new Map(orderArcs.map(({ arc, orderKey, zoneIndex }) => [`${arc}/${orderKey}`, zoneIndex]));
  const groups = new DisjointSets(zones);
  for (const { arc, orderKey, zoneIndex } of orderArcs) {
    for (const laterArc of listArcsWithinGap(graph, arc)) {
      const laterZoneIndex = zoneIndexes.get(`${laterArc}/${orderKey}`) ?? zoneIndex;
      if (laterZoneIndex !== zoneIndex && shareRoadName(graph, getEdge(arc), getEdge(laterArc))) {
        groups.joinSets(zoneIndex, laterZoneIndex);
      }
    }
  }
  return groups.listSets().map((members) => ({
    ...members[0],
    arcs: members.flatMap(({ arcs }) => arcs).sort((left, right) => left - right),
  }));
}

/** The arcs that start at most `MAX_GAP_M` of road after the end of `arc`. */
function listArcsWithinGap(graph: RoadNetwork, arc: number): number[] {
  const gapsByArc = new Map<number, number>();
  const visitNextArcs = (previousArc: number, gapM: number): void => {
    if (gapM > MAX_GAP_M) return;
    for (const nextArc of listNextArcs(graph, previousArc)) {
      if (gapM >= (gapsByArc.get(nextArc) ?? Infinity)) continue;
      gapsByArc.set(nextArc, gapM);
      visitNextArcs(nextArc, gapM + getArcLengthM(graph, nextArc));
    }
  };
  visitNextArcs(arc, 0);
  return [...gapsByArc.keys()];
}
