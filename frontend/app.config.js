const { ios: english } = require('./locales/en.json');

const page = '#07070F';
// Also right from `dev/app`, which shares this config.
const file = (projectRoot, name) => require('node:path').relative(projectRoot, require.resolve(`./${name}`));

const serverUrl = process.env.PABAL_SERVER_URL;
// Both systems hand only https links to an app.
const linkHost = serverUrl?.startsWith('https:') ? new URL(serverUrl).hostname : undefined;
const mailedPaths = ['/invite/', '/open/', '/transfers/', '/communities/'];

const unusedPermissions = [
  'ACCESS_WIFI_STATE',
  'DOWNLOAD_WITHOUT_NOTIFICATION',
  'READ_EXTERNAL_STORAGE',
  'RECEIVE_BOOT_COMPLETED',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'WAKE_LOCK',
];

/** @type {(context: import('expo/config').ConfigContext) => import('expo/config').ExpoConfig} */
module.exports = ({ projectRoot }) => ({
  name: 'Pabal',
  slug: 'pabal',
  scheme: 'pabal',
  version: '1.0.0',
  userInterfaceStyle: 'dark',
  backgroundColor: page,
  icon: file(projectRoot, 'assets/icon.png'),
  locales: { en: file(projectRoot, 'locales/en.json'), ko: file(projectRoot, 'locales/ko.json') },
  ios: {
    bundleIdentifier: 'kr.pabal.app',
    supportsTablet: true,
    associatedDomains: linkHost && [`applinks:${linkHost}`],
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      // Without it, "Save Image" in the share sheet ends the app.
      NSPhotoLibraryAddUsageDescription: english.NSPhotoLibraryAddUsageDescription,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: 'kr.pabal.app',
    allowBackup: false,
    adaptiveIcon: { foregroundImage: file(projectRoot, 'assets/adaptive-icon.png'), backgroundColor: page },
    blockedPermissions: unusedPermissions.map((name) => `android.permission.${name}`),
    intentFilters: linkHost && [
      {
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: mailedPaths.map((pathPrefix) => ({ scheme: 'https', host: linkHost, pathPrefix })),
      },
    ],
  },
  web: { output: 'single', favicon: file(projectRoot, 'assets/favicon.png') },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      { image: file(projectRoot, 'assets/splash.png'), imageWidth: 160, backgroundColor: page },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: english.NSCameraUsageDescription,
        photosPermission: english.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: ['ko', 'en'] }],
    ['expo-notifications', { icon: file(projectRoot, 'assets/notification-icon.png'), color: '#00FF88' }],
  ],
  // The web app is served by its server, so only phones and development need this.
  extra: { serverUrl },
});
