import type { Services } from '@gabarit/mobile/src/services/createServices';
import type { PreviewPlatform } from './previewPlatform';
import type { simulator } from './simulator';

/** What the app's window exposes to the frame's controls and to the end-to-end tests. */
export interface PreviewHandle {
  simulator: typeof simulator;
  platform: PreviewPlatform;
  services: Services;
}

export interface PreviewProps {
  preview: PreviewHandle;
}

declare global {
  interface Window {
    preview?: PreviewHandle;
  }
}
