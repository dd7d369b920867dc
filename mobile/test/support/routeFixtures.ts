import { buildRoutePlan } from '@gabarit/core/testing/builders';
import { buildRouteContent } from '@gabarit/core/testing/routeBuilders';
import { createTestPlatform } from './testPlatform';
import { launchSignedInServices } from './testServices';

/** Signed-in services whose API accepts every save and deletion, and lists no other device's routes. */
export async function launchRouteServices(platformOverrides = {}) {
  const platform = createTestPlatform(platformOverrides);
  const { fakeApi } = platform;
  fakeApi.setHandler('GET /routes', () => ({ routes: [], deletedRouteIds: [] }));
  fakeApi.setHandler('PUT /routes/:id', ({ body }) => ({ revision: body.baseRevision + 1 }));
  fakeApi.setHandler('DELETE /routes/:id', () => undefined);
  const { services, account } = await launchSignedInServices(platform);
  const { routes } = account;

  return {
    platform,
    fakeApi,
    services,
    account,
    routes,
    listSummaries: () => [...routes.summaries.getState().summariesById.values()],
    /** Stores a route with `plan` as its check, and resolves to it, still open. */
    async storeRoute(fields = {}, plan = buildRoutePlan()) {
      const openRoute = routes.createDraft();
      openRoute.updateRoute(buildRouteContent(fields, plan), plan);
      await openRoute.flushChanges();
      await account.pendingOps.flushOperation(`route/${openRoute.getState().route.id}`).catch(() => undefined);
      return openRoute;
    },
  };
}
