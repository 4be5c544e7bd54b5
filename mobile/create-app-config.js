const { version } = require('./package.json');
const { ios: permissionTexts } = require('./src/locales/en/permissions.json');

const APPLICATION_ID = 'app.sonbit';
// Opens the App Store. Replace it with the URL of the app's listing once there is one.
const APP_STORE_URL = 'itms-apps://apps.apple.com';
const LOCALES = ['ko', 'en', 'ja', 'zh-Hans', 'zh-Hant'];
const COLORS = { brand: '#0F5BC4', lightSurface: '#E9EFF7', darkSurface: '#0A182C' };

/**
 * @param {string} mobileDirectory The path of this directory, relative to the Expo project's root.
 * @returns {import('expo/config').ExpoConfig}
 */
function createAppConfig(mobileDirectory) {
  const assets = `${mobileDirectory}/assets`;
  return {
    name: 'Sonbit',
    slug: 'sonbit',
    scheme: 'sonbit',
    version,
    userInterfaceStyle: 'automatic',
    icon: `${assets}/icon.png`,
    locales: Object.fromEntries(
      LOCALES.map((locale) => [locale, `${mobileDirectory}/src/locales/${locale}/permissions.json`]),
    ),
    ios: {
      bundleIdentifier: APPLICATION_ID,
      appStoreUrl: APP_STORE_URL,
      supportsTablet: true,
      // The share sheet offers "Save Image", which ends the app if this text is missing.
      infoPlist: { NSPhotoLibraryAddUsageDescription: permissionTexts.NSPhotoLibraryAddUsageDescription },
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APPLICATION_ID,
      playStoreUrl: `https://play.google.com/store/apps/details?id=${APPLICATION_ID}`,
      // The cache holds licences and staff records, which must not reach a cloud backup.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: `${assets}/adaptive-icon.png`,
        monochromeImage: `${assets}/adaptive-icon.png`,
        backgroundColor: COLORS.brand,
      },
      // Libraries and Expo's template declare these, but the app uses none of them.
      blockedPermissions: [
        'RECORD_AUDIO',
        'WRITE_SETTINGS',
        'SYSTEM_ALERT_WINDOW',
        'READ_EXTERNAL_STORAGE',
        'ACCESS_FINE_LOCATION',
        'ACCESS_WIFI_STATE',
      ].map((name) => `android.permission.${name}`),
    },
    web: { favicon: `${assets}/favicon.png`, output: 'single' },
    plugins: [
      // iOS 27 asserts at launch unless the app adopts the scene life cycle.
      ['expo-build-properties', { ios: { enableSceneSupport: true } }],
      ['expo-router', { sitemap: false }],
      [
        'expo-splash-screen',
        {
          image: `${assets}/splash-icon.png`,
          imageWidth: 112,
          backgroundColor: COLORS.lightSurface,
          dark: { backgroundColor: COLORS.darkSurface },
        },
      ],
      ['expo-localization', { supportedLocales: LOCALES }],
      ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
      [
        'expo-image-picker',
        {
          cameraPermission: permissionTexts.NSCameraUsageDescription,
          photosPermission: permissionTexts.NSPhotoLibraryUsageDescription,
          microphonePermission: false,
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission: permissionTexts.NSLocationWhenInUseUsageDescription,
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          // The library links CoreMotion, so the App Store rejects a build without this text.
          motionUsagePermission: permissionTexts.NSMotionUsageDescription,
        },
      ],
      ['expo-notifications', { icon: `${assets}/notification-icon.png`, color: COLORS.brand }],
    ],
  };
}

module.exports = { createAppConfig };
