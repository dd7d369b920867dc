import { STRUCTURE_BUFFER_M } from '@gabarit/core/conflicts/severity';
import { toPosition } from '@gabarit/core/geometry/position';
import type { LatLng } from '@gabarit/core/schemas/geometry';
import { findNearbyEdges, getDistanceAlongArcM } from '../graph/edgeGeometry';
import { appendToGroup } from '../graph/grouping';
import { listTraversableArcs, type RoadNetwork } from '../graph/roadGraph';

/** The part of an arc that lies within 25 m of an avoided location. */
export interface AvoidedRange {
  locationIndex: number;
  startM: number;
  endM: number;
}

export type AvoidedRangesByArc = Map<number, AvoidedRange[]>;

export function findAvoidedRanges(graph: RoadNetwork, locations: LatLng[]): AvoidedRangesByArc {
  const rangesByArc: AvoidedRangesByArc = new Map();
  locations.forEach((location, locationIndex) => {
    for (const { edge, distanceAlongM, offsetM } of findNearbyEdges(graph, toPosition(location), STRUCTURE_BUFFER_M)) {
      const halfChordM = Math.sqrt(STRUCTURE_BUFFER_M ** 2 - offsetM ** 2);
      for (const arc of listTraversableArcs(graph, edge)) {
        const centerM = getDistanceAlongArcM(graph, arc, distanceAlongM);
        appendToGroup(rangesByArc, arc, { locationIndex, startM: centerM - halfChordM, endM: centerM + halfChordM });
      }
    }
  });
  return rangesByArc;
}

export function listEnteredRanges(
  rangesByArc: AvoidedRangesByArc,
  arc: number,
  startM: number,
  endM: number,
): AvoidedRange[] {
  return rangesByArc.get(arc)?.filter((range) => range.startM < endM && startM < range.endM) ?? [];
}
