import type { CodeScanner } from '../codeScanner';

export function createExpoCodeScanner(): CodeScanner {
  return {};
}
