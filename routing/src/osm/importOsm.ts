import { flagIsolatedEdges } from '../graph/connectivity';
import { findMedianUTurns } from '../graph/turnGeometry';
import { buildTurnTable } from '../graph/turnTable';
import { createFractionReporter, type ProgressReporter } from '../progress';
import type { BaseGraph } from '../snapshot/snapshot';
import { buildNetwork } from './buildNetwork';
import { readNodes } from './readNodes';
import { readWays } from './readWays';
import { resolveTurnRestrictions } from './resolveTurnRestrictions';
import { splitWays } from './splitWays';
import { deriveStructures } from './structures/deriveStructures';

export interface OsmSummary {
  sourceUpdatedAt: string | null;
  wayCount: number;
  nodeCount: number;
  edgeCount: number;
  structureCount: number;
  turnRestrictionCount: number;
  /** Turn restrictions whose members are missing, are not drivable or do not connect. */
  skippedTurnRestrictionCount: number;
  missingNodeCount: number;
  unreadableLimitCount: number;
}

/** Builds the road graph and its structures from an OSM PBF file. */
export async function importOsm(
  path: string,
  reportProgress?: ProgressReporter,
): Promise<{ base: BaseGraph; summary: OsmSummary }> {
  const ways = await readWays(path, createFractionReporter('Reading ways', reportProgress));
  const nodes = await readNodes(path, ways, createFractionReporter('Reading nodes', reportProgress));

  reportProgress?.('Building the graph');
  const source = { ways, nodes, topology: splitWays(ways, nodes) };
  if (source.topology.edgeWays.length === 0) throw new Error(`"${path}" contains no drivable road.`);
  const network = buildNetwork(source);
  const bansByRestriction = resolveTurnRestrictions(network, source);
  const turns = buildTurnTable(network, [...bansByRestriction.flat(), ...findMedianUTurns(network)]);
  const graph = { ...network, turns };
  flagIsolatedEdges(graph);

  reportProgress?.('Deriving structures');
  const osmStructures = deriveStructures(graph, source);

  const turnRestrictionCount = bansByRestriction.filter((bans) => bans.length > 0).length;
  return {
    base: { graph, osmStructures },
    summary: {
      sourceUpdatedAt: ways.sourceUpdatedAt,
      wayCount: ways.ids.length,
      nodeCount: graph.nodeCount,
      edgeCount: graph.edgeCount,
      structureCount: osmStructures.length,
      turnRestrictionCount,
      skippedTurnRestrictionCount: bansByRestriction.length - turnRestrictionCount,
      missingNodeCount: nodes.isPresent.reduce((count, isPresent) => count + 1 - isPresent, 0),
      unreadableLimitCount: ways.unreadableLimitCount + nodes.unreadableLimitCount,
    },
  };
}
