export function createFakeTripLocation() {
  const tripLocation = {
    permission: 'granted',
    isStarted: false,
    getBackgroundPermission: async () => tripLocation.permission,
    requestBackgroundPermission: async () => tripLocation.permission,
    startUpdates: async () => void (tripLocation.isStarted = true),
    stopUpdates: async () => void (tripLocation.isStarted = false),
  };
  return tripLocation;
}
