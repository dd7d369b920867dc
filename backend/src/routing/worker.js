// The worker's entry point when the API runs from source. Node cannot load TypeScript, and a worker thread does not
// inherit its parent's loader. The build bundles workerTasks.ts under this same name, beside the server.
import { register } from 'tsx/esm/api';

register();

export const { planRoute, checkRoute, confirmStart } = await import('./workerTasks.ts');
