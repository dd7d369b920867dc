import { MAX_PASSAGE_BATCH_SIZE, passageBatchSchema, passageReceiptSchema } from '@gabarit/core/schemas/passage';
import type { Dependencies } from '../dependencies';
import { defineEndpoint, type Endpoint } from '../http/endpoint';
import { insertPassages } from '../repositories/passageRepository';
import { enforceThrottle, type ThrottleRule } from '../services/throttleService';

const MAX_PASSAGE_BYTES = 512;
export const PASSAGE_BATCH_THROTTLE: ThrottleRule = { name: 'passage batches', limit: 100, windowS: 86_400 };

export function createPassageEndpoints({ database }: Dependencies): Endpoint[] {
  return [
    defineEndpoint({
      method: 'post',
      path: '/passages',
      summary: "Add a trip's passages to the structures' convoy history; a repeated ID is ignored",
      access: 'user',
      body: passageBatchSchema,
      maxBodyBytes: MAX_PASSAGE_BATCH_SIZE * MAX_PASSAGE_BYTES,
      response: passageReceiptSchema,
      async handleRequest({ user, body }) {
        await enforceThrottle(database, PASSAGE_BATCH_THROTTLE, user.id);
        return { unknownStructureIds: await insertPassages(database, user.id, body.passages) };
      },
    }),
  ];
}
