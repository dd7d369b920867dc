import type { Dependencies } from '../dependencies';
import type { Endpoint } from '../http/endpoint';

export function createModerationEndpoints(_dependencies: Dependencies): Endpoint[] {
  return [];
}
