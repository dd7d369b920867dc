import { getDistanceAlongArcM } from '../../graph/edgeGeometry';
import { appendToGroup } from '../../graph/grouping';
import type { PlacedStructure } from '../../graph/placedStructure';
import { listTraversableArcs, type RoadNetwork } from '../../graph/roadGraph';
import type { OsmSource } from '../osmSource';
import { findDeckCrossings, type DeckCrossings } from './findDeckCrossings';
import { draftNodeLimits, listTaggedNodes } from './nodeStructures';
import { buildSiteSpans, clusterSites, type Site } from './sites';
import { completeDrafts, type DraftSpan, type StructureDraft, type StructureKind } from './structureDraft';
import { draftWayStructures } from './wayStructures';

/** A height limit that is mapped on a node this close to a bridge is that bridge's clearance. */
const SIGN_DISTANCE_M = 25;

export function deriveStructures(graph: RoadNetwork, source: OsmSource): PlacedStructure[] {
  const crossings = findDeckCrossings(graph, source);
  const taggedNodes = listTaggedNodes(graph, source);
  const limits = [
    ...draftWayStructures({ graph, source, crossings }),
    ...taggedNodes.flatMap((node) => draftNodeLimits(graph, source, node)),
  ];
  const trackSites = taggedNodes.flatMap(({ attributes, sites }) => (attributes.isLevelCrossing ? sites : []));
  const levelCrossings = draftClusters(graph, trackSites, { type: 'other', subtype: 'levelCrossing' });
  const underpasses = draftUnsignedUnderpasses(graph, crossings, limits);
  return completeDrafts(graph, [...limits, ...underpasses, ...levelCrossings], source.ways.sourceUpdatedAt);
}

function draftClusters(graph: RoadNetwork, sites: Site[], kind: StructureKind): StructureDraft[] {
  return clusterSites(graph, sites).map((cluster) => ({
    ...kind,
    key: cluster[0].key,
    name: cluster.find((site) => site.name)?.name,
    anchor: cluster[0],
    limits: [],
    spans: buildSiteSpans(graph, cluster),
  }));
}

/** An underpass inside a height limit is part of that structure, in the directions that the limit governs. */
function draftUnsignedUnderpasses(
  graph: RoadNetwork,
  crossings: DeckCrossings,
  limits: StructureDraft[],
): StructureDraft[] {
  const heightSpansByArc = new Map<number, DraftSpan[]>();
  for (const { spans } of limits.filter((draft) => draft.limits[0].dimension === 'height')) {
    for (const span of spans) appendToGroup(heightSpansByArc, span.arc, span);
  }
  const isUnsigned = (arc: number, distanceM: number): boolean =>
    !heightSpansByArc
      .get(arc)
      ?.some(({ startM, endM }) => distanceM >= startM - SIGN_DISTANCE_M && distanceM <= endM + SIGN_DISTANCE_M);
  const sites = [...crossings.values()]
    .flat()
    .filter(({ edge, distanceAlongM }) =>
      listTraversableArcs(graph, edge).some((arc) => isUnsigned(arc, getDistanceAlongArcM(graph, arc, distanceAlongM))),
    );
  return draftClusters(graph, sites, { type: 'underpass', subtype: null }).map((draft) => ({
    ...draft,
    spans: draft.spans.filter(({ arc, startM, endM }) => isUnsigned(arc, startM) || isUnsigned(arc, endM)),
  }));
}
