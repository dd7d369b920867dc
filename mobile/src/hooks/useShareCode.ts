import type { ShareCode } from '@gabarit/core/schemas/share';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { OpenRoute } from '../services/routes/openRoute';
import { useAccount } from './useServices';

/** The result is not kept: a code is shown only after the route's latest edits have reached the server. */
export function useShareCode(openRoute: OpenRoute): UseQueryResult<ShareCode> {
  const { routes } = useAccount();
  return useQuery({
    queryKey: ['shareCode', openRoute.getInitialState().route.id],
    queryFn: () => routes.shareRoute(openRoute),
    gcTime: 0,
    staleTime: 0,
  });
}
