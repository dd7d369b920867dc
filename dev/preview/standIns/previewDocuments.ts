import type { Documents } from '@gabarit/mobile/src/platform/documents';

export function createPreviewDocuments(): Documents {
  return {};
}
