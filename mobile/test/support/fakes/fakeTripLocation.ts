export function createFakeTripLocation() {
  return {};
}
