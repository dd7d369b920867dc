import type { ImportPreview } from '@gabarit/core/schemas/share';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useAccount } from './useServices';

export interface PreparedImport {
  code: string;
  preview: ImportPreview;
  /** Chosen with the preview, so that adding again after a lost response creates no second copy. */
  routeId: string;
}

/** Looks up a share code. The result is not kept, because the owner can edit the route. */
export function useImportPreview(code: string | null): UseQueryResult<PreparedImport> {
  const { api } = useAccount();
  return useQuery({
    queryKey: ['importPreview', code],
    queryFn: code
      ? async ({ signal }) => {
          const preview = await api.post<ImportPreview>('/import/preview', { code }, { signal });
          return { code, preview, routeId: randomUUID() };
        }
      : skipToken,
    gcTime: 0,
    staleTime: ({ state }) => (state.data ? 'static' : 0),
  });
}
