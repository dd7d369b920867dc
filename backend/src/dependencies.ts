import type { CodeDelivery } from './adapters/codeDelivery';
import type { PhotoStorage } from './adapters/photoStorage';
import type { ReceiptVerifier } from './adapters/receiptVerifier';
import type { Logger } from './config/logger';
import type { Database } from './database/database';
import type { RoutingEngine } from './routing/routingEngine';

/** Everything that an entry point hands to the API. */
export interface Dependencies {
  database: Database;
  logger: Logger;
  routingEngine: RoutingEngine;
  codeDelivery: CodeDelivery;
  photoStorage: PhotoStorage;
  receiptVerifier: ReceiptVerifier;
  rateLimitPerMinute: number;
  trustedProxyCount: number;
}
