import type { Photos } from '../photos';

export function createExpoPhotos(): Photos {
  return {};
}
