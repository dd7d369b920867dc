import { entitlementListSchema, receiptSchema } from '@gabarit/core/schemas/entitlement';
import type { Dependencies } from '../dependencies';
import { defineEndpoint, type Endpoint } from '../http/endpoint';
import { listActiveEntitlements } from '../repositories/entitlementRepository';
import { redeemReceipt } from '../services/entitlementService';

export function createEntitlementEndpoints(dependencies: Dependencies): Endpoint[] {
  const { database } = dependencies;
  return [
    defineEndpoint({
      method: 'get',
      path: '/entitlements',
      summary: "List the account's active entitlements",
      access: 'session',
      response: entitlementListSchema,
      handleRequest: async ({ user }) => ({ entitlements: await listActiveEntitlements(database, user.id) }),
    }),
    defineEndpoint({
      method: 'post',
      path: '/entitlements/verify',
      summary: "Verify a store's receipt, record its entitlement and list the active ones",
      access: 'user',
      body: receiptSchema,
      response: entitlementListSchema,
      async handleRequest({ user, body }) {
        await redeemReceipt(dependencies, user.id, body);
        return { entitlements: await listActiveEntitlements(database, user.id) };
      },
    }),
  ];
}
