import { join, relative } from 'node:path';
import type { ConfigContext, ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withEntitlementsPlist,
  withInfoPlist,
} from 'expo/config-plugins';
import PERMISSION_PROMPTS from './permissionPrompts.json';

const APPLICATION_ID = 'fr.gabarit.app';
const BRAND_COLOR = '#2563EB';

/** Requested by Expo's template or merged in by a library, for features that the app does not use. */
const BLOCKED_PERMISSIONS = [
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  // The system's photo picker needs no storage permission.
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // expo-secure-store's biometric unlock.
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  // expo-notifications' push messages, install referrer and launcher badges.
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

function listPlugins(resolvePath: (path: string) => string): ExpoConfig['plugins'] {
  const notificationIcon = resolvePath('assets/notification-icon.png');
  return [
    ['expo-splash-screen', { image: resolvePath('assets/splash.png'), imageWidth: 200, backgroundColor: BRAND_COLOR }],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY,
        iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_API_KEY,
      },
    ],
    [
      'expo-location',
      {
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: notificationIcon,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    // Background playback would add a media service on Android, where the location service already keeps the app alive.
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
    ['expo-notifications', { icon: notificationIcon, color: BRAND_COLOR }],
    ['expo-screen-orientation', { initialOrientation: 'PORTRAIT_UP' }],
    ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: Object.keys(PERMISSION_PROMPTS) }],
    '@react-native-community/datetimepicker',
  ];
}

/** Replaces the whole list, because expo-task-manager always adds the unused `fetch` mode. */
function withBackgroundModes(config: ExpoConfig): ExpoConfig {
  return withInfoPlist(config, (plistConfig) => {
    plistConfig.modResults.UIBackgroundModes = ['location', 'audio'];
    return plistConfig;
  });
}

/** Notifications are local only. "Guidance interrupted" is time-sensitive, so that the Driving focus lets it through. */
function withNotificationEntitlements(config: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(config, (plistConfig) => {
    delete plistConfig.modResults['aps-environment'];
    plistConfig.modResults['com.apple.developer.usernotifications.time-sensitive'] = true;
    return plistConfig;
  });
}

/** The `orientation` field would also remove landscape from iOS, where the Navigation screen needs it. */
function withPortraitActivity(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (manifestConfig) => {
    AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults).$['android:screenOrientation'] =
      'portrait';
    return manifestConfig;
  });
}

/** Expo applies expo-dev-client's plugin wherever it can resolve the package, which the workspaces share. */
function withoutLocalNetworkPrompt(config: ExpoConfig): ExpoConfig {
  return withInfoPlist(config, (plistConfig) => {
    delete plistConfig.modResults.NSLocalNetworkUsageDescription;
    delete plistConfig.modResults.NSBonjourServices;
    return plistConfig;
  });
}

/** Without its key, the app builds and then crashes on its first map. Only `expo prebuild` runs this kind of mod. */
function withRequiredMapsKey(config: ExpoConfig, platform: 'android' | 'ios'): ExpoConfig {
  const variableName = `GOOGLE_MAPS_${platform.toUpperCase()}_API_KEY`;
  return withDangerousMod(config, [
    platform,
    (modConfig) => {
      if (!process.env[variableName]) throw new Error(`${variableName} must be set. See docs/phone.md.`);
      return modConfig;
    },
  ]);
}

/** `projectRoot` is this directory, or that of the development build, which reuses this configuration. */
export default function createAppConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const resolvePath = (path: string): string => `./${relative(projectRoot, join(__dirname, path))}`;
  const config: ExpoConfig = {
    name: 'Gabarit',
    slug: 'gabarit',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    userInterfaceStyle: 'automatic',
    icon: resolvePath('assets/icon.png'),
    locales: Object.fromEntries(Object.entries(PERMISSION_PROMPTS).map(([language, ios]) => [language, { ios }])),
    ios: {
      bundleIdentifier: APPLICATION_ID,
      // iOS backs up the route files in any case. Without their keys, a restored phone would not list unsent drafts.
      infoPlist: { ...PERMISSION_PROMPTS.en, RCTAsyncStorageExcludeFromBackup: false },
    },
    android: {
      package: APPLICATION_ID,
      allowBackup: false,
      blockedPermissions: BLOCKED_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: resolvePath('assets/adaptive-foreground.png'),
        monochromeImage: resolvePath('assets/adaptive-foreground.png'),
        backgroundImage: resolvePath('assets/adaptive-background.png'),
      },
    },
    plugins: listPlugins(resolvePath),
  };
  const validatedConfig = withRequiredMapsKey(withRequiredMapsKey(config, 'android'), 'ios');
  const sharedConfig = withPortraitActivity(withNotificationEntitlements(withBackgroundModes(validatedConfig)));
  return relative(projectRoot, __dirname) === '' ? withoutLocalNetworkPrompt(sharedConfig) : sharedConfig;
}
