import type { Dataset } from '@gabarit/core/schemas/dataSource';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '../useServices';

export function useDatasets(): UseQueryResult<Dataset[]> {
  const { responseCache } = useAccount();
  return useQuery({
    queryKey: ['datasets'],
    queryFn: ({ signal }) => responseCache.fetchResponse<{ datasets: Dataset[] }>('/datasets', {}, signal),
    select: ({ datasets }) => datasets,
  });
}
