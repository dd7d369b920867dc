import { toLatLng } from '@gabarit/core/geometry/position';
import { parseMinimums, type SearchFilters } from '@gabarit/core/map/searchFilters';
import type { StructureSearchResult } from '@gabarit/core/schemas/structureSearch';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '../useServices';

const DEBOUNCE_DELAY_MS = 250;

/**
 * Searches around the Map's center once the filters stop changing. The results of earlier filters are never kept on
 * screen, because they can include a structure that is too low.
 */
export function useStructureSearch(filters: SearchFilters): UseQueryResult<StructureSearchResult> {
  const { responseCache, mapPreferences } = useAccount();
  const center = useStore(mapPreferences, ({ camera }) => camera.center);
  const isFocused = useIsFocused();
  const [debouncedFilters, setDebouncedFilters] = useState(filters);
  const { minimums, invalidFields } = parseMinimums(filters);
  const params = { ...toLatLng(center), ...minimums, type: filters.type, radiusM: filters.radiusM };

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedFilters(filters), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [filters]);

  return useQuery({
    queryKey: ['structures', 'search', params, invalidFields],
    queryFn: ({ signal }) => responseCache.fetchResponse<StructureSearchResult>('/structures/search', params, signal),
    enabled: isFocused && filters === debouncedFilters && invalidFields.length === 0,
  });
}
