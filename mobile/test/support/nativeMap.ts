/** Replaces react-native-maps' native module. */
export const nativeMapModule = {
  getCamera: async () => ({ center: { longitude: 2, latitude: 47 }, zoom: 13, heading: 0, pitch: 0 }),
  getMapBoundaries: async () => ({
    southWest: { longitude: 1.96, latitude: 46.95 },
    northEast: { longitude: 2.04, latitude: 47.05 },
  }),
};
