import type { Dependencies } from '../dependencies';
import type { Endpoint } from '../http/endpoint';

export function createRouteEndpoints(_dependencies: Dependencies): Endpoint[] {
  return [];
}
