import { buildCheckData, type CheckData } from '../check/checkData';
import type { BaseGraph, Overlay } from '../snapshot/snapshot';
import { groupRoadLimits } from './groupRoadLimits';
import type { IgnData } from './ignData';
import { createMergedStructure, type MergedStructure } from './mergedStructure';
import { mergeRoadLimits } from './mergeRoadLimits';
import { mergeTeStructures } from './mergeTeStructures';
import { matchRoadLimit } from './matchRoadLimit';
import { buildEdgeNetworkMasks, listTeLines, matchTeLines } from './teLines';
import { listTePoints } from './tePoints';

export interface MergedOverlay extends Overlay<CheckData> {
  structures: MergedStructure[];
}

/** Matches IGN's data onto the OSM graph. It depends on nothing else, so the order of the two imports plays no part. */
export function buildOverlay({ graph, osmStructures }: BaseGraph, ignData: IgnData): MergedOverlay {
  const roadStructures = mergeRoadLimits(
    graph,
    osmStructures.map(({ structure, spans }) => createMergedStructure(structure, spans)),
    groupRoadLimits(ignData.roadLimits).map((group) => matchRoadLimit(graph, group)),
  );
  const structures = mergeTeStructures(graph, roadStructures, listTePoints(ignData.teStructures));
  const teLines = listTeLines(ignData.teSections);
  const teSpans = matchTeLines(graph, teLines);
  return {
    structures,
    edgeNetworkMasks: buildEdgeNetworkMasks(graph, teLines, teSpans),
    extension: buildCheckData(graph, structures, teLines, teSpans),
  };
}

/** IGN's structures before any road import, under the IDs that `buildOverlay` gives them or lists as absorbed. */
export function listUnplacedStructures(ignData: IgnData): MergedStructure[] {
  const roadLimits = groupRoadLimits(ignData.roadLimits).map(({ structure }) => createMergedStructure(structure, []));
  return [...roadLimits, ...listTePoints(ignData.teStructures)];
}
