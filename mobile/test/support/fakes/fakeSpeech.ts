export function createFakeSpeech() {
  return {};
}
