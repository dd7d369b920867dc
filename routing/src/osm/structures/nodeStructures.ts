import { appendToGroup } from '../../graph/grouping';
import { ArcFlag, getEdge, hasArcFlag, type RoadNetwork } from '../../graph/roadGraph';
import { getNodeAttributes, getNodeId, getWayDirection, listArcLimits, type OsmSource } from '../osmSource';
import { hasFigure, isRegulatory, type TaggedLimit } from '../tags/parseLimits';
import type { NodeAttributes } from '../tags/parseNode';
import { buildSiteSpans, listNodeSites, type Site } from './sites';
import { getLimitKey, type DraftSpan, type StructureDraft, type StructureKind } from './structureDraft';

export interface TaggedNode {
  attributes: NodeAttributes;
  sites: Site[];
}

export function listTaggedNodes(graph: RoadNetwork, source: OsmSource): TaggedNode[] {
  const taggedNodes: TaggedNode[] = [];
  for (let node = 0; node < graph.nodeCount; node++) {
    const attributes = getNodeAttributes(source, node);
    if (!attributes) continue;
    taggedNodes.push({
      attributes,
      sites: listNodeSites(graph, node, `node/${getNodeId(source, node)}`, attributes.name),
    });
  }
  return taggedNodes;
}

/** The limits that are mapped on a node: one structure, or one for each direction where they differ. */
export function draftNodeLimits(
  graph: RoadNetwork,
  source: OsmSource,
  { attributes, sites }: TaggedNode,
): StructureDraft[] {
  const listLimits = ({ arc }: DraftSpan): TaggedLimit[] => attributes.limits[getWayDirection(arc)];
  const spansByLimits = new Map<string, DraftSpan[]>();
  for (const span of buildSiteSpans(graph, sites)) {
    appendToGroup(spansByLimits, listLimits(span).map(getLimitKey).join(), span);
  }
  return [...spansByLimits.values()].flatMap((spans) => {
    const limits = listLimits(spans[0]).filter((limit) => !repeatsWayLimit(source, limit, spans));
    if (limits.length === 0) return [];
    const direction = spansByLimits.size === 1 ? 'both' : getWayDirection(spans[0].arc);
    const kind = classifyNode(graph, attributes, limits, spans);
    return [{ ...kind, key: `${sites[0].key}/${direction}`, anchor: sites[0], limits, spans }];
  });
}

/** True when at most one of the node's edges lacks the limit, so that every pass through the node meets it anyway. */
function repeatsWayLimit(source: OsmSource, limit: TaggedLimit, spans: DraftSpan[]): boolean {
  const isEquivalent = (wayLimit: TaggedLimit): boolean =>
    hasFigure(limit) ? getLimitKey(wayLimit) === getLimitKey(limit) : wayLimit.dimension === 'height';
  const unlimitedSpans = spans.filter(({ arc }) => !listArcLimits(source, arc).some(isEquivalent));
  return unlimitedSpans.length < spans.length && new Set(unlimitedSpans.map(({ arc }) => getEdge(arc))).size <= 1;
}

function classifyNode(
  graph: RoadNetwork,
  { isHeightBarrier }: NodeAttributes,
  [limit]: TaggedLimit[],
  spans: DraftSpan[],
): StructureKind {
  if (limit.dimension === 'height')
    return { type: 'other', subtype: isHeightBarrier ? 'heightBarrier' : 'heightLimit' };
  if (limit.dimension === 'width') return { type: 'other', subtype: 'narrowing' };
  const isOnBridge = spans.some(({ arc }) => hasArcFlag(graph, arc, ArcFlag.BRIDGE));
  return isOnBridge && !isRegulatory(limit)
    ? { type: 'bridge', subtype: null }
    : { type: 'other', subtype: 'trafficOrder' };
}
