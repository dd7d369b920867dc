import type { CodeDelivery } from './adapters/codeDelivery';
import type { Logger } from './config/logger';
import type { Database } from './database/database';

/** Everything that an entry point hands to the API. */
export interface Dependencies {
  database: Database;
  logger: Logger;
  codeDelivery: CodeDelivery;
  rateLimitPerMinute: number;
  trustedProxyCount: number;
}
