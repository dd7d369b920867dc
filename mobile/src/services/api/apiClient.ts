import { isAxiosError, isCancel, type AxiosRequestConfig } from 'axios';
import type { Platform } from '../../platform/platform';
import { RequestError } from './RequestError';

const REQUEST_TIMEOUT_MS = 20_000;

type RequestOptions = Pick<AxiosRequestConfig, 'params' | 'signal' | 'timeout' | 'headers' | 'responseType'>;

/** Each method resolves to the response body, or rejects with a `RequestError`. */
export interface ApiClient {
  get<Result>(path: string, options?: RequestOptions): Promise<Result>;
  post<Result = void>(path: string, body?: unknown, options?: RequestOptions): Promise<Result>;
  put<Result = void>(path: string, body?: unknown, options?: RequestOptions): Promise<Result>;
  patch<Result = void>(path: string, body?: unknown, options?: RequestOptions): Promise<Result>;
  delete<Result = void>(path: string, options?: RequestOptions): Promise<Result>;
}

interface Credentials {
  getToken(): string | null;
  onTokenRejected(token: string): Promise<void>;
}

export function createApiClient({ apiUrl, httpClient }: Platform, credentials?: Credentials): ApiClient {
  async function sendRequest<Result>(config: AxiosRequestConfig): Promise<Result> {
    const token = credentials?.getToken();
    try {
      const headers = { ...config.headers, ...(token && { Authorization: `Bearer ${token}` }) };
      return (await httpClient.request<Result>({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS, ...config, headers }))
        .data;
    } catch (error) {
      if (!isAxiosError(error)) throw error;
      const requestError = new RequestError(error.response?.status ?? null, error.response?.data);
      if (token && requestError.code === 'UNAUTHENTICATED') await credentials?.onTokenRejected(token);
      throw isCancel(error) ? error : requestError;
    }
  }

  return {
    get: (url, options) => sendRequest({ method: 'get', url, ...options }),
    post: (url, data, options) => sendRequest({ method: 'post', url, data, ...options }),
    put: (url, data, options) => sendRequest({ method: 'put', url, data, ...options }),
    patch: (url, data, options) => sendRequest({ method: 'patch', url, data, ...options }),
    delete: (url, options) => sendRequest({ method: 'delete', url, ...options }),
  };
}
