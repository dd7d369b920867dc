import type { Dependencies } from '../dependencies';
import type { Endpoint } from '../http/endpoint';

export function createEntitlementEndpoints(_dependencies: Dependencies): Endpoint[] {
  return [];
}
