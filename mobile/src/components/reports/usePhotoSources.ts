import type { Report } from '@gabarit/core/schemas/report';
import { useQuery } from '@tanstack/react-query';
import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '../../hooks/useServices';
import { findOperation } from '../../services/reports/reportOperations';

/** The files on the phone while the report is queued, and the API's photos afterwards. */
export function usePhotoSources({ id, photos }: Report): ImageSource[] {
  const { reports, pendingOps, connection, platform } = useAccount();
  const token = useStore(connection, (state) => state.token);
  const queuedIds = useStore(
    pendingOps.store,
    ({ operations }) => findOperation(operations, 'report', id)?.payload.photoIds,
  );
  const { data: queuedUris } = useQuery({
    queryKey: ['queuedPhotos', id, queuedIds],
    queryFn: () => Promise.all((queuedIds ?? []).map((photoId) => reports.getQueuedPhotoUri(id, photoId))),
    enabled: queuedIds !== undefined,
  });

  return useMemo(
    () =>
      queuedUris?.map((uri) => ({ uri })) ??
      photos.map((photo) => ({
        uri: platform.httpClient.getUri({ baseURL: platform.apiUrl, url: `/reports/${id}/photos/${photo.id}` }),
        headers: { Authorization: `Bearer ${token}` },
        cacheKey: photo.id,
      })),
    [queuedUris, photos, platform, id, token],
  );
}
