import type { Dependencies } from '../dependencies';
import type { Endpoint } from '../http/endpoint';

export function createStructureEndpoints(_dependencies: Dependencies): Endpoint[] {
  return [];
}
