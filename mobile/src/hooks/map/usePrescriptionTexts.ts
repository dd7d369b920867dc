import { getBoundingBoxAround } from '@gabarit/core/geometry/boundingBox';
import { findNearestLines } from '@gabarit/core/map/teLayer';
import type { TeLayer } from '@gabarit/core/schemas/mapLayers';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '../useServices';
import type { NetworkSelection } from './useNetworkSelection';

/** The paragraphs of the prescriptions on the selected road, each once. */
export function usePrescriptionTexts({ position, radiusM, categories }: NetworkSelection): UseQueryResult<string[]> {
  const { responseCache } = useAccount();
  const params = { bbox: getBoundingBoxAround(position, radiusM).join(','), category: categories.join(',') };
  return useQuery({
    queryKey: ['teSections', 'prescriptions', params],
    async queryFn({ signal }) {
      const { teSections } = await responseCache.fetchResponse<TeLayer>('/te-sections', params, signal);
      const sections = findNearestLines(teSections, position, Infinity);
      return [...new Set(sections.flatMap(({ prescription }) => prescription?.split('\n\n') ?? []))];
    },
  });
}
