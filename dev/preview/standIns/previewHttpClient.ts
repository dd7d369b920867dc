import axios, { AxiosError, type AxiosInstance } from 'axios';
import { simulator } from '../simulator';

export function createPreviewHttpClient(): AxiosInstance {
  const httpClient = axios.create();
  httpClient.interceptors.request.use((config) => {
    if (!simulator.getState().isOnline) throw new AxiosError('The simulated phone is offline', AxiosError.ERR_NETWORK);
    return config;
  });
  return httpClient;
}
