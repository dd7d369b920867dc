import { isMassDimension } from '@gabarit/core/conflicts/margin';
import { DisjointSets } from '../../graph/DisjointSets';
import { ArcFlag, getArcTail, hasArcFlag, isTraversable, type RoadNetwork } from '../../graph/roadGraph';
import { listArcLimits, type OsmSource } from '../osmSource';
import { isRegulatory, type TaggedLimit } from '../tags/parseLimits';
import { getLimitKey } from './structureDraft';

/** Connected arcs that carry the same limits. */
export interface LimitZone {
  /** In ascending order. */
  arcs: number[];
  /** One for each dimension, the height first. */
  limits: TaggedLimit[];
  isTrafficOrder: boolean;
}

interface LimitedArc {
  arc: number;
  limit: TaggedLimit;
}

/**
 * Each dimension forms its own zones, so that a low bridge does not cut a long weight limit in two. Zones that cover
 * the same arcs then merge, unless only one of them is a traffic order.
 */
export function findLimitZones(graph: RoadNetwork, source: OsmSource): LimitZone[] {
  const zonesByExtent = new Map<string, LimitZone>();
  for (const members of groupConnectedArcs(graph, listLimitedArcs(graph, source))) {
    const arcs = members.map(({ arc }) => arc);
    const isTrafficOrder = isRegulation(graph, members);
    const extent = `${isTrafficOrder}/${arcs.join()}`;
    const zone = zonesByExtent.get(extent) ?? { arcs, limits: [], isTrafficOrder };
    zone.limits.push((members.find(({ limit }) => limit.exemption) ?? members[0]).limit);
    zonesByExtent.set(extent, zone);
  }
  return [...zonesByExtent.values()];
}

function listLimitedArcs(graph: RoadNetwork, source: OsmSource): LimitedArc[] {
  const limitedArcs: LimitedArc[] = [];
  for (let arc = 0; arc < 2 * graph.edgeCount; arc++) {
    if (!isTraversable(graph, arc)) continue;
    for (const limit of listArcLimits(source, arc)) limitedArcs.push({ arc, limit });
  }
  return limitedArcs;
}

function groupConnectedArcs(graph: RoadNetwork, limitedArcs: LimitedArc[]): LimitedArc[][] {
  const groups = new DisjointSets(limitedArcs);
  const indexesByNodeAndLimit = new Map<string, number>();
  limitedArcs.forEach(({ arc, limit }, index) => {
    for (const node of [getArcTail(graph, arc), graph.arcHeads[arc]]) {
      const key = `${node}/${getLimitKey(limit)}`;
      groups.joinSets(index, indexesByNodeAndLimit.get(key) ?? index);
      indexesByNodeAndLimit.set(key, index);
    }
  });
  return groups.listSets();
}

function isRegulation(graph: RoadNetwork, members: LimitedArc[]): boolean {
  const { dimension } = members[0].limit;
  if (members.some(({ limit }) => isRegulatory(limit))) return true;
  return isMassDimension(dimension) && !members.some(({ arc }) => hasArcFlag(graph, arc, ArcFlag.BRIDGE));
}
