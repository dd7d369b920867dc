import { z } from 'zod';
import type { Dependencies } from '../dependencies';
import { ApiError, createUnavailableError } from '../http/ApiError';
import { defineEndpoint, type Endpoint } from '../http/endpoint';

export function createHealthEndpoints({ database, routingEngine }: Dependencies): Endpoint[] {
  return [
    defineEndpoint({
      method: 'get',
      path: '/health',
      summary: 'Report whether this instance can serve requests',
      access: 'public',
      response: z.object({ status: z.literal('ok') }),
      handleRequest: async () => {
        await database.query('SELECT 1').catch((error: unknown) => {
          throw createUnavailableError('The database is unavailable', error);
        });
        if (!routingEngine.isReady()) {
          throw new ApiError('SERVICE_UNAVAILABLE', 'No road graph is loaded. Run "npm run import:roads".');
        }
        return { status: 'ok' as const };
      },
    }),
  ];
}
