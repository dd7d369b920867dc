import { jest } from '@jest/globals';

export function createFakeDeviceControls() {
  return { setDrivingMode: jest.fn(async () => {}), vibrateAlert: jest.fn(), openSettings: jest.fn(async () => {}) };
}
