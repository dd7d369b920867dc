import type { TripLocation } from '../tripLocation';

export function createExpoTripLocation(): TripLocation {
  return {};
}
