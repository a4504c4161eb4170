const page = '#07070F';
// Also right from `dev/app`, which shares this config.
const file = (projectRoot, name) => require('node:path').relative(projectRoot, require.resolve(`./${name}`));

const camera = 'Pabal uses the camera to photograph documents that you upload.';
const photos = 'Pabal opens your photos so that you can choose some to upload.';

/** @type {(context: import('expo/config').ConfigContext) => import('expo/config').ExpoConfig} */
module.exports = ({ projectRoot }) => ({
  name: 'Pabal',
  slug: 'pabal',
  scheme: 'pabal',
  version: '1.0.0',
  userInterfaceStyle: 'dark',
  backgroundColor: page,
  icon: file(projectRoot, 'assets/icon.png'),
  locales: { ko: file(projectRoot, 'locales/ko.json') },
  ios: {
    bundleIdentifier: 'kr.pabal.app',
    supportsTablet: true,
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: 'kr.pabal.app',
    allowBackup: false,
    adaptiveIcon: { foregroundImage: file(projectRoot, 'assets/adaptive-icon.png'), backgroundColor: page },
    blockedPermissions: ['RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW', 'DOWNLOAD_WITHOUT_NOTIFICATION'].map(
      (name) => `android.permission.${name}`,
    ),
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
      { cameraPermission: camera, photosPermission: photos, microphonePermission: false },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: ['ko', 'en'] }],
    ['expo-notifications', { icon: file(projectRoot, 'assets/notification-icon.png'), color: '#00FF88' }],
  ],
  // The web app is served by its server, so only phones and development need this.
  extra: { serverUrl: process.env.PABAL_SERVER_URL },
});
