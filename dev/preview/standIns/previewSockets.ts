import type { Sockets } from '@gabarit/mobile/src/platform/sockets';

export function createPreviewSockets(): Sockets {
  return {};
}
