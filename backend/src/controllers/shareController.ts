import type { Dependencies } from '../dependencies';
import type { Endpoint } from '../http/endpoint';

export function createShareEndpoints(_dependencies: Dependencies): Endpoint[] {
  return [];
}
