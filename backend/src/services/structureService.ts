import type { StructureDetail } from '@gabarit/core/schemas/structureDetail';
import {
  MINIMUM_FIELDS,
  type NearbyStructure,
  type StructureSearchQuery,
  type StructureSearchResult,
} from '@gabarit/core/schemas/structureSearch';
import type { Queryable } from '../database/database';
import { ApiError } from '../http/ApiError';
import { listPassageHistory } from '../repositories/passageRepository';
import { findStructure, listPrescriptionsInForce, listStructureReports } from '../repositories/structureRepository';
import { listNearestStructures, type SearchGroup } from '../repositories/structureSearchRepository';

const MAX_DETAIL_ENTRY_COUNT = 50;

/** The nearest structures usually lie well inside the requested radius, so these smaller ones are tried first. */
const TRIAL_RADII_M = [4_000, 16_000];

async function searchGroup(
  database: Queryable,
  query: StructureSearchQuery,
  group: SearchGroup,
): Promise<NearbyStructure[]> {
  for (const radiusM of TRIAL_RADII_M.filter((trialRadiusM) => trialRadiusM < query.radiusM)) {
    const structures = await listNearestStructures(database, { ...query, radiusM }, group);
    if (structures.length === query.limit) return structures;
  }
  return listNearestStructures(database, query, group);
}

export async function searchStructures(
  database: Queryable,
  query: StructureSearchQuery,
): Promise<StructureSearchResult> {
  const { limit } = query;
  const hasMinimum = MINIMUM_FIELDS.some((field) => query[field] !== undefined);
  const [structures, unknownStructures] = await Promise.all([
    searchGroup(database, { ...query, limit: limit + 1 }, 'matching'),
    hasMinimum ? searchGroup(database, { ...query, limit: limit + 1 }, 'unknown') : [],
  ]);
  return {
    structures: structures.slice(0, limit),
    unknownStructures: unknownStructures.slice(0, limit),
    hasMoreStructures: structures.length > limit,
    hasMoreUnknownStructures: unknownStructures.length > limit,
  };
}

export async function getStructureDetail(database: Queryable, id: string, viewerId: string): Promise<StructureDetail> {
  const structure = await findStructure(database, id);
  if (!structure) throw new ApiError('NOT_FOUND', `No active structure has the id ${id}`);
  const [prescriptions, reports, passages] = await Promise.all([
    listPrescriptionsInForce(database, structure.prescriptionIds ?? []),
    listStructureReports(database, structure.id, viewerId, MAX_DETAIL_ENTRY_COUNT),
    listPassageHistory(database, structure.id, MAX_DETAIL_ENTRY_COUNT),
  ]);
  return { ...structure, prescriptions, reports, passages };
}
