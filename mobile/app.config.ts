import { join, relative } from 'node:path';
import type { ConfigContext, ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'fr.gabarit.app';
const BRAND_COLOR = '#2563EB';

/** `projectRoot` is this directory, or that of the development build, which reuses this configuration. */
export default function createAppConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const resolvePath = (path: string): string => `./${relative(projectRoot, join(__dirname, path))}`;
  return {
    name: 'Gabarit',
    slug: 'gabarit',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    userInterfaceStyle: 'automatic',
    icon: resolvePath('assets/icon.png'),
    ios: { bundleIdentifier: APPLICATION_ID },
    android: {
      package: APPLICATION_ID,
      adaptiveIcon: {
        foregroundImage: resolvePath('assets/adaptive-foreground.png'),
        monochromeImage: resolvePath('assets/adaptive-foreground.png'),
        backgroundImage: resolvePath('assets/adaptive-background.png'),
      },
    },
    plugins: [
      [
        'expo-splash-screen',
        { image: resolvePath('assets/splash.png'), imageWidth: 200, backgroundColor: BRAND_COLOR },
      ],
      [
        'react-native-maps',
        {
          androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY,
          iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_API_KEY,
        },
      ],
    ],
  };
}
