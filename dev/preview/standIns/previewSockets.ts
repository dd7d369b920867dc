import { createNativeSockets } from '@gabarit/mobile/src/platform/adapters/nativeSockets';
import type { Sockets } from '@gabarit/mobile/src/platform/sockets';

/** The phone's adapter uses only the standard WebSocket, and the app itself closes it when the phone goes offline. */
export function createPreviewSockets(): Sockets {
  return createNativeSockets();
}
