export function createFakeCodeScanner() {
  return {};
}
