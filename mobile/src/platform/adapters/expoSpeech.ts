import type { Speech } from '../speech';

export function createExpoSpeech(): Speech {
  return {};
}
