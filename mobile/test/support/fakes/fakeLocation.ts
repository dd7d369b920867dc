export function createFakeLocation() {
  const listeners = new Set();
  const location = {
    permission: 'granted',
    currentFix: { lng: 2, lat: 47, timestampMs: 0, accuracyM: 5, speedMps: 0, headingDeg: null },
    getPermission: async () => location.permission,
    requestPermission: async () => location.permission,
    getCurrentFix: async () => location.currentFix,
    async watchFixes(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitFix(fix) {
      location.currentFix = fix;
      for (const listener of listeners) listener(fix);
    },
  };
  return location;
}
