import { registerGuidanceTask } from './src/platform/adapters/guidanceTask';
import { createNativePlatform } from './src/platform/adapters/nativePlatform';
import { registerApp } from './src/platform/adapters/registerApp';
import { createServices } from './src/services/createServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is built');

const services = createServices(createNativePlatform(apiUrl.replace(/\/$/, '')));
registerGuidanceTask(services);
registerApp(services);
