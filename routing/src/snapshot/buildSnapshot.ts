import type { RoadGraph } from '../graph/roadGraph';
import { buildStructureTable } from '../graph/structureTable';
import { buildHierarchies } from '../hierarchy/buildHierarchies';
import { listClassProfiles } from '../hierarchy/classProfiles';
import type { RoutingSnapshot } from '../hierarchy/hierarchy';
import type { ProgressReporter } from '../progress';
import type { Overlay } from './snapshot';

export function buildSnapshot<Extension>(
  graph: RoadGraph,
  { structures, edgeNetworkMasks, extension }: Overlay<Extension>,
  reportProgress?: ProgressReporter,
): RoutingSnapshot<Extension> {
  const snapshot = { graph, structures: buildStructureTable(graph, structures), edgeNetworkMasks, extension };
  const networkMask = edgeNetworkMasks.reduce((union, mask) => union | mask, 0);
  const hierarchies = buildHierarchies(snapshot, listClassProfiles(networkMask), reportProgress);
  return { ...snapshot, networkMask, hierarchies };
}
