import type { CheckData } from '@gabarit/routing/check/checkData';
import { buildOverlay } from '@gabarit/routing/matching/buildOverlay';
import type { BaseGraph, Overlay } from '@gabarit/routing/snapshot/snapshot';
import type { Queryable } from '../database/database';
import { readIgnData } from '../repositories/ignRepository';
import { syncPublicStructures } from '../repositories/publicStructureRepository';

/** Matches the stored IGN data onto `base`, and stores the merged structures. Both imports end with this step. */
export async function applyOverlay(transaction: Queryable, base: BaseGraph): Promise<Overlay<CheckData>> {
  const overlay = buildOverlay(base, await readIgnData(transaction));
  await syncPublicStructures(transaction, overlay.structures);
  return overlay;
}
