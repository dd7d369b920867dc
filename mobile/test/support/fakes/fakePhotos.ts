export function createFakePhotos() {
  return {};
}
