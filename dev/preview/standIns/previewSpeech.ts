import type { Speech } from '@gabarit/mobile/src/platform/speech';

export function createPreviewSpeech(): Speech {
  return {};
}
