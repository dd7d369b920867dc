import { createAccountEndpoints } from './controllers/accountController';
import { createAuthEndpoints } from './controllers/authController';
import { createEntitlementEndpoints } from './controllers/entitlementController';
import { createHealthEndpoints } from './controllers/healthController';
import { createModerationEndpoints } from './controllers/moderationController';
import { createOpenApiEndpoint } from './controllers/openApiController';
import { createPassageEndpoints } from './controllers/passageController';
import { createReportEndpoints } from './controllers/reportController';
import { createRouteCheckEndpoints } from './controllers/routeCheckController';
import { createRouteEndpoints } from './controllers/routeController';
import { createRoutingEndpoints } from './controllers/routingController';
import { createShareEndpoints } from './controllers/shareController';
import { createStructureEndpoints } from './controllers/structureController';
import { createTeSectionEndpoints } from './controllers/teSectionController';
import type { Dependencies } from './dependencies';
import type { Endpoint } from './http/endpoint';

const ENDPOINT_FACTORIES = [
  createHealthEndpoints,
  createAuthEndpoints,
  createAccountEndpoints,
  createRoutingEndpoints,
  createRouteCheckEndpoints,
  createStructureEndpoints,
  createTeSectionEndpoints,
  createRouteEndpoints,
  createShareEndpoints,
  createPassageEndpoints,
  createReportEndpoints,
  createModerationEndpoints,
  createEntitlementEndpoints,
];

export function createEndpoints(dependencies: Dependencies): Endpoint[] {
  const endpoints = ENDPOINT_FACTORIES.flatMap((factory) => factory(dependencies));
  return [...endpoints, createOpenApiEndpoint(endpoints)];
}
