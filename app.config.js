const { cpSync, existsSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { withDangerousMod, withProjectBuildGradle } = require('expo/config-plugins');
const { version } = require('./package.json');
const { light } = require('./tailwind.palette');

// Every native build reads this file again, and one started from an IDE has none of the shell's settings.
// So `npm run phone-projects` saves them.
const saved = path.join(__dirname, 'phone-settings.json');
const settings = existsSync(saved) ? JSON.parse(readFileSync(saved, 'utf8')) : process.env;

const server = URL.parse(settings.PUBLIC_URL || 'http://localhost:3000');
if (!server?.protocol.startsWith('http')) throw new Error('PUBLIC_URL must start with http:// or https://');
const appId = settings.APP_ID || 'org.example.contactnetwork';
const opensWebLinks = server.protocol === 'https:';

const cameraPermission = 'The camera is used to photograph receipts.';
const photosPermission = 'Your photos are used only when you attach one or add a receipt.';

// notifee ships its core inside the npm package, where `expo run:android` does not look by itself.
const withNotifeeCore = (config) =>
  withProjectBuildGradle(config, (gradle) => {
    const repository = `
allprojects { repositories { maven { url "$rootDir/../node_modules/@notifee/react-native/android/libs" } } }
`;
    gradle.modResults.contents = gradle.modResults.contents.replace(repository, '') + repository;
    return gradle;
  });

const withNotificationIcon = (config) =>
  withDangerousMod(config, [
    'android',
    (android) => {
      const icon = path.join(
        android.modRequest.platformProjectRoot,
        'app/src/main/res/drawable/ic_notification.xml',
      );
      cpSync(path.join(android.modRequest.projectRoot, 'assets/notification-icon.xml'), icon);
      return android;
    },
  ]);

module.exports = {
  name: 'Contact Network',
  slug: 'community-contact-network',
  version,
  scheme: 'ccn',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  experiments: { reactCompiler: true },
  extra: { serverUrl: server.origin },
  locales: {
    ja: {
      ios: {
        CFBundleDisplayName: '連絡網',
        NSCameraUsageDescription: '領収書を撮影するためにカメラを使用します。',
        NSPhotoLibraryUsageDescription: '写真の添付や領収書の登録のときだけ、写真を使用します。',
      },
      android: { app_name: '連絡網' },
    },
  },
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    associatedDomains: opensWebLinks ? [`applinks:${server.host}`] : undefined,
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: appId,
    // The offline cache holds other people's posts and messages.
    allowBackup: false,
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: light.accent },
    intentFilters: opensWebLinks
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: ['/invite/', '/join/', '/c/'].map((pathPrefix) => ({
              scheme: 'https',
              host: server.hostname,
              pathPrefix,
            })),
          },
        ]
      : [],
  },
  web: { bundler: 'metro', output: 'single' },
  plugins: [
    withNotifeeCore,
    withNotificationIcon,
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 180, backgroundColor: light.accent }],
    ['expo-image-picker', { cameraPermission, photosPermission, microphonePermission: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: ['ja', 'en'] }],
  ],
};
