export function createFakeDeviceControls() {
  return {};
}
