import type { Photos } from '@gabarit/mobile/src/platform/photos';

export function createPreviewPhotos(): Photos {
  return {};
}
