import type { Dependencies } from '../dependencies';
import type { Endpoint } from '../http/endpoint';

export function createTeSectionEndpoints(_dependencies: Dependencies): Endpoint[] {
  return [];
}
