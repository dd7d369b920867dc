import { registerGuidanceTask } from '@gabarit/mobile/src/platform/adapters/guidanceTask';
import { createNativePlatform } from '@gabarit/mobile/src/platform/adapters/nativePlatform';
import { registerApp } from '@gabarit/mobile/src/platform/adapters/registerApp';
import { createServices } from '@gabarit/mobile/src/services/createServices';
import Constants from 'expo-constants';
import { getDevApiUrl } from '../device/devApiUrl';
import { createFakeBilling } from '../device/fakeBilling';
import { registerSimulatedGuidanceTask } from './simulatedGuidanceTask';

const metroHostname = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
const services = createServices({ ...createNativePlatform(getDevApiUrl(metroHostname)), billing: createFakeBilling() });
if (process.env.EXPO_PUBLIC_SIMULATED_DRIVE === '1') registerSimulatedGuidanceTask(services);
else registerGuidanceTask(services);
registerApp(services);
