import { useFocusEffect } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useAccount } from './useServices';

/** Fetches other devices' changes into `routes.summaries` each time the screen gains focus. */
export function useRoutePull(): UseQueryResult<null> {
  const { routes } = useAccount();
  const query = useQuery({ queryKey: ['routePull'], queryFn: () => routes.pullRoutes().then(() => null) });
  const { refetch } = query;
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
  return query;
}
