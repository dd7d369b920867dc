import { createAccountEndpoints } from './controllers/accountController';
import { createAuthEndpoints } from './controllers/authController';
import { createHealthEndpoints } from './controllers/healthController';
import type { Dependencies } from './dependencies';
import type { Endpoint } from './http/endpoint';

const ENDPOINT_FACTORIES = [createHealthEndpoints, createAuthEndpoints, createAccountEndpoints];

export function createEndpoints(dependencies: Dependencies): Endpoint[] {
  return ENDPOINT_FACTORIES.flatMap((factory) => factory(dependencies));
}
