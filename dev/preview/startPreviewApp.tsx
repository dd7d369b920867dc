import { App } from '@gabarit/mobile/src/App';
import { createServices } from '@gabarit/mobile/src/services/createServices';
import { registerRootComponent } from 'expo';
import { getDevApiUrl } from '../device/devApiUrl';
import { configurePhoneWindow } from './phoneWindow';
import { createPreviewPlatform } from './previewPlatform';
import { simulator } from './simulator';
import { registerPreviewGuidanceTask } from './standIns/previewGuidanceTask';

export function startPreviewApp(): void {
  const apiPort = new URLSearchParams(location.search).get('apiPort') ?? undefined;
  const platform = createPreviewPlatform(getDevApiUrl(location.hostname, apiPort));
  const services = createServices(platform);
  registerPreviewGuidanceTask(services);
  configurePhoneWindow();
  window.preview = { simulator, platform, services };
  registerRootComponent(() => <App services={services} />);
}
