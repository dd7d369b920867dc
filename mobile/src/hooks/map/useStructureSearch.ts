import type { StructureSearchQuery, StructureSearchResult } from '@gabarit/core/schemas/structureSearch';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '../useServices';

/** A null `query` sends no request. */
export function useStructureSearch(query: StructureSearchQuery | null): UseQueryResult<StructureSearchResult> {
  const { responseCache } = useAccount();
  return useQuery({
    queryKey: ['structures', 'search', query],
    queryFn: query ? ({ signal }) => responseCache.fetchResponse('/structures/search', query, signal) : skipToken,
  });
}
