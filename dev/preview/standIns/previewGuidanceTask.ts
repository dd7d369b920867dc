import type { Services } from '@gabarit/mobile/src/services/createServices';

export function registerPreviewGuidanceTask(_services: Services): void {}
