import type { CodeScanner } from '@gabarit/mobile/src/platform/codeScanner';

export function createPreviewCodeScanner(): CodeScanner {
  return {};
}
