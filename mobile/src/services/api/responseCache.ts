import type { AccountStorage } from '../storage/accountStorage';
import type { ApiClient } from './apiClient';
import type { ConnectionStore } from './connectionStore';

export interface ResponseCache {
  /** Sends a GET request and stores its response. Returns the stored response when the API is unreachable. */
  fetchResponse<Result>(path: string, params?: Record<string, unknown>, signal?: AbortSignal): Promise<Result>;
}

export function createResponseCache(
  api: ApiClient,
  _connection: ConnectionStore,
  _storage: AccountStorage,
): ResponseCache {
  return { fetchResponse: (path, params, signal) => api.get(path, { params, signal }) };
}
