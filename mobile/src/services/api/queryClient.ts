import { QueryClient } from '@tanstack/react-query';
import { isClientError } from './RequestError';

const STALE_TIME_MS = 60_000;

/** Requests run offline too, so that a query can answer from the response cache and a failure is shown at once. */
export function createQueryClient(isOnline: () => boolean): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: STALE_TIME_MS,
        retry: (failureCount, error) => failureCount === 0 && isOnline() && !isClientError(error),
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
