import type { Dependencies } from '../dependencies';
import type { Endpoint } from '../http/endpoint';

export function createReportEndpoints(_dependencies: Dependencies): Endpoint[] {
  return [];
}
