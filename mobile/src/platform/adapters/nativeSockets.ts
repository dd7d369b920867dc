import type { Sockets } from '../sockets';

export function createNativeSockets(): Sockets {
  return {};
}
