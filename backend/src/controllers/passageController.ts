import type { Dependencies } from '../dependencies';
import type { Endpoint } from '../http/endpoint';

export function createPassageEndpoints(_dependencies: Dependencies): Endpoint[] {
  return [];
}
