import type { TripLocation } from '@gabarit/mobile/src/platform/tripLocation';

export function createPreviewTripLocation(): TripLocation {
  return {};
}
