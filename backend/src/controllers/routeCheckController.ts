import type { Dependencies } from '../dependencies';
import type { Endpoint } from '../http/endpoint';

export function createRouteCheckEndpoints(_dependencies: Dependencies): Endpoint[] {
  return [];
}
