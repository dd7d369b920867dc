import { getMapArea } from '@gabarit/core/map/mapArea';
import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { MapViewport } from '../../platform/mapView';
import type { LayerSource, LoadedLayer } from '../../services/api/responseCache';
import { useAccount } from '../useServices';

/** A layer can be large and is also on disk, so one that has left the screen soon leaves memory. */
const UNUSED_LAYER_LIFETIME_MS = 60_000;

/** Loads a layer for the area around `viewport`, and keeps the previous one until then. */
export function useMapLayer<Layer>(
  source: LayerSource<Layer> & { queryKey: string },
  viewport: MapViewport | null,
): UseQueryResult<LoadedLayer<Layer>> {
  const { responseCache } = useAccount();
  const area = viewport && getMapArea(viewport);
  return useQuery({
    queryKey: [source.queryKey, 'layer', area],
    queryFn: area ? ({ signal }) => responseCache.fetchLayer(source, area, signal) : skipToken,
    placeholderData: keepPreviousData,
    structuralSharing: false,
    gcTime: UNUSED_LAYER_LIFETIME_MS,
  });
}
