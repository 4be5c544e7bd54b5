import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { LOCALES } from '@sonbit/contract/locale';
import { expect, test } from 'vitest';
import { MOBILE_DIRECTORY } from './exported-files';

function runJsonCommand(command: string) {
  const options = { cwd: MOBILE_DIRECTORY, env: { ...process.env, EXPO_OFFLINE: '1' } };
  return JSON.parse(execFileSync('npx', [...command.split(' '), '--json'], options).toString());
}

/** Gradle merges these into the app's manifest. Manifests of Maven dependencies are not on disk to read. */
function listLibraryPermissions() {
  const { modules } = runJsonCommand('expo-modules-autolinking resolve --platform android');
  const { dependencies } = runJsonCommand('expo-modules-autolinking react-native-config --platform android');
  const projects = [
    ...modules.flatMap((module) => module.projects ?? []),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ];
  return projects
    .map(({ sourceDir }) => join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter((path) => existsSync(path))
    .flatMap((path) => [...readFileSync(path, 'utf8').matchAll(/<uses-permission\s+android:name="([^"]+)"/g)])
    .map(([, name]) => name);
}

const { android, ios } = runJsonCommand('expo config --type introspect')._internal.modResults;
const usageKeys = Object.keys(ios.infoPlist)
  .filter((key) => key.endsWith('UsageDescription'))
  .sort();

test('Android asks only for the permissions that the app uses', () => {
  const names = new Set(listLibraryPermissions());
  for (const { $: attributes } of android.manifest.manifest['uses-permission']) {
    if (attributes['tools:node'] === 'remove') names.delete(attributes['android:name']);
    else names.add(attributes['android:name']);
  }

  expect([...names].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    // Reminders are scheduled again after a restart.
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    // expo-image-picker refuses to open the camera without it on Android 9 and earlier.
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('iOS has a usage text for each protected API that the app links, and no other', () => {
  expect(usageKeys).toEqual([
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test('iOS declares no background mode', () => {
  expect(ios.infoPlist).not.toHaveProperty('UIBackgroundModes');
});

test.each(LOCALES)('every iOS usage text is translated to %s', (locale) => {
  const texts = JSON.parse(
    readFileSync(join(MOBILE_DIRECTORY, `src/locales/${locale}/permissions.json`), 'utf8'),
  );

  expect(Object.keys(texts.ios).sort()).toEqual(usageKeys);
});

test('iOS adopts the scene life cycle', () => {
  expect(ios.infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toHaveProperty(
    'UIWindowSceneSessionRoleApplication',
  );
});

test.each([
  ['ios', true],
  ['android', false],
])('the library that excludes files from backups is linked on %s: %s', (platform, expected) => {
  const { dependencies } = runJsonCommand(
    `expo-modules-autolinking react-native-config --platform ${platform}`,
  );

  expect('@dr.pogodin/react-native-fs' in dependencies).toBe(expected);
});
