import type { QueryClient, QueryKey } from '@tanstack/react-query';

/** The first key element of the queries that a change to a report or a block makes stale. */
const DEPENDENT_QUERY_NAMES = ['report', 'moderation', 'blockedUsers', 'structures'];

export function getReportQueryKey(reportId: string): QueryKey {
  return ['report', reportId];
}

export async function invalidateReportQueries(queryClient: QueryClient): Promise<void> {
  await Promise.all(DEPENDENT_QUERY_NAMES.map((name) => queryClient.invalidateQueries({ queryKey: [name] })));
}
