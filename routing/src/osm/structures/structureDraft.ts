import { LIMIT_FIELDS } from '@gabarit/core/conflicts/margin';
import { getTurnAngleDeg } from '@gabarit/core/geometry/distance';
import { getBearingAlongDeg, getPositionAlong, measureLine } from '@gabarit/core/geometry/measuredLine';
import { toPoint } from '@gabarit/core/geometry/position';
import type { Position } from '@gabarit/core/schemas/geometry';
import { limitsSchema } from '@gabarit/core/schemas/structure';
import { v5 as createNameBasedUuid } from 'uuid';
import { getArcCoordinates, getEdgeCoordinates, roundPosition } from '../../graph/edgeGeometry';
import type { GraphStructure, PlacedStructure, StructureSpan } from '../../graph/placedStructure';
import { getEdge, getRoadName, type RoadNetwork } from '../../graph/roadGraph';
import type { TaggedLimit } from '../tags/parseLimits';

/** Changing it would change every structure's ID, and detach its reports and passages. */
const ID_NAMESPACE = '6f1c1f0e-52b7-4a55-9d3c-8b0a4c7e21d9';

export type StructureKind = Pick<GraphStructure, 'type' | 'subtype'>;
export type DraftSpan = Omit<StructureSpan, 'direction'>;

/** A point of an edge, measured along its forward arc. */
export interface EdgePoint {
  edge: number;
  distanceAlongM: number;
}

export interface StructureDraft extends StructureKind {
  /** Names the OSM elements behind the structure, but not its figures, so that the ID outlives a corrected limit. */
  key: string;
  name?: string;
  anchor: EdgePoint;
  limits: TaggedLimit[];
  spans: DraftSpan[];
}

export function getEdgePointPosition(graph: RoadNetwork, { edge, distanceAlongM }: EdgePoint): Position {
  return getPositionAlong(measureLine(getEdgeCoordinates(graph, edge)), distanceAlongM);
}

/** Two limits with the same key have the same severity for every convoy. */
export function getLimitKey({ dimension, value, isBelowSigningHeight, laneHeightsM }: TaggedLimit): string {
  return JSON.stringify([dimension, value, isBelowSigningHeight, laneHeightsM]);
}

export function completeDrafts(
  graph: RoadNetwork,
  drafts: StructureDraft[],
  sourceUpdatedAt: string | null,
): PlacedStructure[] {
  const countsByKey = new Map<string, number>();
  return drafts.map((draft) => {
    const occurrence = countsByKey.get(draft.key) ?? 0;
    countsByKey.set(draft.key, occurrence + 1);
    const id = createNameBasedUuid(`${draft.key}/${occurrence}`, ID_NAMESPACE);
    return { structure: buildStructure(graph, draft, id, sourceUpdatedAt), spans: orientSpans(graph, draft.spans) };
  });
}

function buildStructure(
  graph: RoadNetwork,
  draft: StructureDraft,
  id: string,
  sourceUpdatedAt: string | null,
): GraphStructure {
  const limits = limitsSchema.parse(
    Object.fromEntries(draft.limits.map(({ dimension, value }) => [LIMIT_FIELDS[dimension], value])),
  );
  const heightLimit = draft.limits.find((limit) => limit.dimension === 'height');
  return {
    id,
    type: draft.type,
    subtype: draft.subtype,
    name: draft.name ?? null,
    roadName: getRoadName(graph, draft.anchor.edge),
    location: toPoint(roundPosition(getEdgePointPosition(graph, draft.anchor))),
    ...limits,
    isBelowSigningHeight: heightLimit?.isBelowSigningHeight,
    laneHeightsM: heightLimit?.laneHeightsM,
    exemption: draft.limits.find((limit) => limit.exemption)?.exemption,
    sources: [{ provider: 'osm', sourceUpdatedAt, ...limits }],
  };
}

/** Forward is the direction of the structure's oldest way. */
function orientSpans(graph: RoadNetwork, spans: DraftSpan[]): StructureSpan[] {
  const getWayId = ({ arc }: DraftSpan): number => graph.edgeWayIds[getEdge(arc)];
  const getSpanBearingDeg = ({ arc, startM, endM }: DraftSpan): number =>
    getBearingAlongDeg(measureLine(getArcCoordinates(graph, arc)), (startM + endM) / 2);
  const oldestSpan = spans.reduce((oldest, span) => (getWayId(span) < getWayId(oldest) ? span : oldest));
  const forwardBearingDeg = getSpanBearingDeg(oldestSpan);
  return spans.map((span) => {
    const isForward = Math.abs(getTurnAngleDeg(forwardBearingDeg, getSpanBearingDeg(span))) < 90;
    return { ...span, direction: isForward ? 'forward' : 'reverse' };
  });
}
