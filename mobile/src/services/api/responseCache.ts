import { coverArea } from '@gabarit/core/map/areaCoverage';
import type { LayerPart, MapArea } from '@gabarit/core/map/mapArea';
import { MAX_CLUSTER_ZOOM } from '@gabarit/core/map/pinGroups';
import type { BoundingBox } from '@gabarit/core/schemas/geometry';
import { logFailure } from '../logFailure';
import type { AccountStorage } from '../storage/accountStorage';
import type { ApiClient } from './apiClient';
import { BoundedFileCache, type CacheLimits } from './BoundedFileCache';
import type { ConnectionStore } from './connectionStore';
import { getErrorCode, isClientError, RequestError } from './RequestError';

/** Map layers have their own limits, so that panning evicts no other response. */
const RESPONSE_LIMITS: CacheLimits = { maxEntryCount: 300, maxCharacterCount: 6_000_000 };
const LAYER_LIMITS: CacheLimits = { maxEntryCount: 600, maxCharacterCount: 24_000_000 };

/** An endpoint that takes `bbox` and `zoom`. */
export interface LayerSource<Layer> {
  path: string;
  combineParts(parts: LayerPart<Layer>[], zoom: number): Layer;
}

export interface LoadedLayer<Layer> {
  layer: Layer;
  zoom: number;
  /**
   * Set on a layer assembled from stored areas. Outside these boxes it has no data, or that of a lower zoom, where a
   * structure can be counted in a cluster that is off screen.
   */
  completeBoxes?: BoundingBox[];
}

export interface ResponseCache {
  /** Sends a GET request and stores its response. Returns the stored response when the API is unreachable. */
  fetchResponse<Result>(path: string, params?: Record<string, unknown>, signal?: AbortSignal): Promise<Result>;
  /** The same for a map layer, whose fallback is assembled from every stored area that overlaps `area`. */
  fetchLayer<Layer>(source: LayerSource<Layer>, area: MapArea, signal?: AbortSignal): Promise<LoadedLayer<Layer>>;
}

/** Whether the failure says nothing about the resource, so that a stored response still stands. */
function isTransientError(error: unknown): boolean {
  if (!(error instanceof RequestError)) return false;
  return !isClientError(error) || error.code === 'UNAUTHENTICATED' || error.code === 'RATE_LIMITED';
}

function getLayerKey(path: string, { zoom, boundingBox }: MapArea): string {
  return JSON.stringify({ path, zoom, boundingBox });
}

async function readStoredLayer<Layer>(
  layers: BoundedFileCache,
  { path, combineParts }: LayerSource<Layer>,
  requestedArea: MapArea,
): Promise<LoadedLayer<Layer> | null> {
  const storedAreas = (await layers.listKeys())
    .map((key) => JSON.parse(key) as MapArea & { path: string })
    .filter((storedArea) => storedArea.path === path);
  const { zoom } = requestedArea;
  const parts: LayerPart<Layer>[] = [];
  const completeBoxes: BoundingBox[] = [];
  for (const { area, boxes } of coverArea(requestedArea, storedAreas)) {
    const layer = await layers.readValue<Layer>(getLayerKey(path, area));
    if (!layer) continue;
    parts.push({ layer, boxes });
    if (area.zoom >= Math.min(zoom, MAX_CLUSTER_ZOOM + 1)) completeBoxes.push(...boxes);
  }
  return parts.length > 0 ? { layer: combineParts(parts, zoom), zoom, completeBoxes } : null;
}

export function createResponseCache(
  api: ApiClient,
  connection: ConnectionStore,
  storage: AccountStorage,
): ResponseCache {
  const responses = new BoundedFileCache(storage.cacheFiles, 'responses', RESPONSE_LIMITS);
  const layers = new BoundedFileCache(storage.cacheFiles, 'layers', LAYER_LIMITS);

  async function fetchWithFallback<Result>(
    sendRequest: () => Promise<Result>,
    readStored: () => Promise<Result | null>,
  ): Promise<Result> {
    if (!connection.getState().canSend) return (await readStored()) ?? sendRequest();
    try {
      return await sendRequest();
    } catch (error) {
      const storedResult = isTransientError(error) ? await readStored() : null;
      if (storedResult === null) throw error;
      return storedResult;
    }
  }

  return {
    fetchResponse<Result>(path: string, params: Record<string, unknown> = {}, signal?: AbortSignal) {
      const key = `${path} ${JSON.stringify(params, Object.keys(params).sort())}`;
      async function sendRequest(): Promise<Result> {
        try {
          const result = await api.get<Result>(path, { params, signal });
          void logFailure('Caching a response', responses.writeValue(key, result));
          return result;
        } catch (error) {
          if (getErrorCode(error) === 'NOT_FOUND') void logFailure('Evicting a response', responses.deleteValue(key));
          throw error;
        }
      }
      return fetchWithFallback(sendRequest, () => responses.readValue<Result>(key));
    },

    fetchLayer<Layer>(source: LayerSource<Layer>, area: MapArea, signal?: AbortSignal) {
      async function sendRequest(): Promise<LoadedLayer<Layer>> {
        const params = { bbox: area.boundingBox.join(','), zoom: area.zoom };
        const layer = await api.get<Layer>(source.path, { params, signal });
        void logFailure('Caching a layer', layers.writeValue(getLayerKey(source.path, area), layer));
        return { layer, zoom: area.zoom };
      }
      return fetchWithFallback(sendRequest, () => readStoredLayer(layers, source, area));
    },
  };
}
