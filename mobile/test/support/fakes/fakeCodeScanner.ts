export function createFakeCodeScanner() {
  return { ScannerView: () => null, requestPermission: async () => 'denied' };
}
