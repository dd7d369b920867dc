import { z } from 'zod';
import type { Severity } from '../schemas/routeCheck';

export const conflictCountsSchema = z.object({ red: z.int(), amber: z.int(), unknown: z.int() });
export type ConflictCounts = z.infer<typeof conflictCountsSchema>;

export function countConflicts(structures: readonly { severity: Severity }[]): ConflictCounts {
  const counts: ConflictCounts = { red: 0, amber: 0, unknown: 0 };
  for (const { severity } of structures) {
    if (severity !== 'none') counts[severity]++;
  }
  return counts;
}
