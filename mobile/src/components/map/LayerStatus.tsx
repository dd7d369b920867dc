import { isCovered } from '@gabarit/core/map/areaCoverage';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { STRUCTURE_LAYER_SOURCE, TE_LAYER_SOURCE } from '../../hooks/map/layerSources';
import { useMapLayer } from '../../hooks/map/useMapLayer';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useAccount } from '../../hooks/useServices';
import type { MapViewport } from '../../platform/mapView';
import type { LoadedLayer } from '../../services/api/responseCache';
import { Button } from '../ui/Button';
import { StatusPill } from '../ui/StatusPill';
import { exceedsLineLimit } from './teLines';

function isIncomplete(
  { data, isError, isPlaceholderData }: UseQueryResult<LoadedLayer<unknown>>,
  viewport: MapViewport,
): boolean {
  if (!data) return isError;
  return !isPlaceholderData && data.completeBoxes !== undefined && !isCovered(viewport.boundingBox, data.completeBoxes);
}

/** Says when the layers are missing, so that an empty map is never taken for a road without structures. */
export function LayerStatus({ viewport }: { viewport: MapViewport | null }): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const categories = useStore(useAccount().mapPreferences, (preferences) => preferences.teCategories);
  const teQuery = useMapLayer(TE_LAYER_SOURCE, viewport);
  const queries = [teQuery, useMapLayer(STRUCTURE_LAYER_SOURCE, viewport)];

  if (queries.some(({ isLoading }) => isLoading)) {
    return <StatusPill tone="brand" icon="hourglass-outline" label={t('map.layersLoading')} />;
  }
  if (!viewport || !queries.some((query) => isIncomplete(query, viewport))) {
    const isTruncated = teQuery.data && exceedsLineLimit(teQuery.data.layer, categories);
    return isTruncated ? <StatusPill tone="brand" icon="search" label={t('map.zoomIn')} /> : null;
  }
  if (!isOnline) return <StatusPill tone="warning" icon="cloud-offline" label={t('map.layersNotSaved')} />;
  return (
    <Button
      variant="floating"
      tone="error"
      size="regular"
      icon="refresh"
      label={t('map.layersFailed')}
      onPress={() => queries.forEach((query) => void query.refetch())}
    />
  );
}
