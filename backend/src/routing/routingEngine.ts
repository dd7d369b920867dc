import type { Logger } from '../config/logger';

export interface RoutingEngine {
  /** Whether a graph snapshot is loaded. */
  isReady(): boolean;
  close(): Promise<void>;
}

export interface RoutingEngineOptions {
  dataDirectory: string;
  logger: Logger;
  workerCount?: number;
}

export async function createRoutingEngine(_options: RoutingEngineOptions): Promise<RoutingEngine> {
  return { isReady: () => false, close: async () => {} };
}
