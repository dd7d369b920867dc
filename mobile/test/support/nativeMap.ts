import { jest } from '@jest/globals';

/** Replaces react-native-maps' native module. */
export const nativeMapModule = {
  getCamera: jest.fn(async () => ({ center: { longitude: 2, latitude: 47 }, zoom: 13, heading: 0, pitch: 0 })),
};
