import { registerRootComponent } from 'expo';
import { PreviewFrame } from './frame/PreviewFrame';
import { startPreviewApp } from './startPreviewApp';

// The frame page embeds this same bundle in a phone-sized iframe, so that the app measures a phone's window.
if (new URLSearchParams(location.search).has('app')) startPreviewApp();
else registerRootComponent(PreviewFrame);
