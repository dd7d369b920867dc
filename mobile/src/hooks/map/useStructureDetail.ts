import type { Structure } from '@gabarit/core/schemas/structure';
import type { StructureDetail } from '@gabarit/core/schemas/structureDetail';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '../useServices';

/** A prescription's limit exists only in a route's check, so it has no detail, report or passage. */
export function isStoredStructure({ subtype }: Structure): boolean {
  return subtype !== 'prescription';
}

export function useStructureDetail(structure: Structure): UseQueryResult<StructureDetail> {
  const { responseCache } = useAccount();
  return useQuery({
    queryKey: ['structures', 'detail', structure.id],
    queryFn: ({ signal }) => responseCache.fetchResponse<StructureDetail>(`/structures/${structure.id}`, {}, signal),
    enabled: isStoredStructure(structure),
    staleTime: 0,
  });
}
