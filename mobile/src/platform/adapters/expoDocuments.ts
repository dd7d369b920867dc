import type { Documents } from '../documents';

export function createExpoDocuments(): Documents {
  return {};
}
