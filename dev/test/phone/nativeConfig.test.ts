import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { LANGUAGES } from '@gabarit/core/schemas/user';
import { describe, expect, test } from 'vitest';

const MOBILE_URL = new URL('../../../mobile/', import.meta.url);
const require = createRequire(MOBILE_URL);

// Introspection runs the same plugins as `expo prebuild`, and returns the generated files instead of writing them.
const config = JSON.parse(
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'], {
    cwd: MOBILE_URL,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  }),
);
const { manifest } = config._internal.modResults.android.manifest;
const { infoPlist, entitlements } = config._internal.modResults.ios;

function listLibraryPermissions() {
  return Object.keys(require('./package.json').dependencies)
    .map((name) => new URL(`../node_modules/${name}/android/src/main/AndroidManifest.xml`, MOBILE_URL))
    .filter(existsSync)
    .flatMap((url) => [...readFileSync(url, 'utf8').matchAll(/<uses-permission\s+android:name="([^"]+)"/g)])
    .map((match) => match[1]);
}

/** The permissions left once Gradle has merged the libraries' manifests into the app's. */
function listMergedPermissions() {
  const entries = manifest['uses-permission'].map((element) => element.$);
  const permissions = new Set([...entries.map((entry) => entry['android:name']), ...listLibraryPermissions()]);
  for (const entry of entries) if (entry['tools:node'] === 'remove') permissions.delete(entry['android:name']);
  return [...permissions].map((name) => name.replace('android.permission.', '')).sort();
}

describe('AndroidManifest.xml', () => {
  test('it requests exactly the permissions that the app uses', () => {
    expect(listMergedPermissions()).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
    ]);
  });

  test('nothing is backed up', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test('the app starts in portrait', () => {
    expect(manifest.application[0].activity[0].$['android:screenOrientation']).toBe('portrait');
  });
});

describe('Info.plist', () => {
  const promptKeys = Object.keys(infoPlist)
    .filter((key) => key.endsWith('UsageDescription'))
    .sort();

  test('the background modes are location and audio', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(['location', 'audio']);
  });

  test('it has a prompt for exactly the permissions that the app uses', () => {
    expect(promptKeys).toEqual([
      'NSCameraUsageDescription',
      'NSLocationAlwaysAndWhenInUseUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test.each(LANGUAGES)('every prompt is translated into %s', (language) => {
    expect(Object.keys(config.locales[language].ios).sort()).toEqual(promptKeys);
  });

  test('the app starts in portrait and can rotate later', () => {
    expect(infoPlist).toMatchObject({
      EXDefaultScreenOrientationMask: 'UIInterfaceOrientationMaskPortrait',
      UISupportedInterfaceOrientations: expect.arrayContaining(['UIInterfaceOrientationLandscapeLeft']),
    });
  });

  test('a backup holds the keys as well as the files', () => {
    expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });

  test('the only entitlement is for time-sensitive notifications', () => {
    expect(entitlements).toEqual({ 'com.apple.developer.usernotifications.time-sensitive': true });
  });
});
