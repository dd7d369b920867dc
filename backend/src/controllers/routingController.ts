import type { Dependencies } from '../dependencies';
import type { Endpoint } from '../http/endpoint';

export function createRoutingEndpoints(_dependencies: Dependencies): Endpoint[] {
  return [];
}
