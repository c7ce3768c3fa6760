const path = require('node:path');
const { version } = require('./package.json');
const permissionTexts = require('./permission-texts.json');

const BLACK = '#000000';
const appId = process.env.APP_ID ?? 'club.spotset.app';
const buildNumber = Number(process.env.APP_BUILD_NUMBER ?? 1);

const asset = (name) => path.join(__dirname, 'assets', name);
const notifee = path.dirname(require.resolve('@notifee/react-native/package.json'));
const cameraPermission = permissionTexts.en.NSCameraUsageDescription;
const photosPermission = permissionTexts.en.NSPhotoLibraryUsageDescription;
const calendarPermission = permissionTexts.en.NSCalendarsUsageDescription;
const noMicrophone = { microphonePermission: false, recordAudioAndroid: false };

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Spotset',
  slug: 'spotset',
  description: 'Hold your spot. Count your set.',
  version,
  scheme: 'spotset',
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'dark',
  backgroundColor: BLACK,
  icon: asset('icon.png'),
  locales: Object.fromEntries(
    Object.entries(permissionTexts).map(([language, ios]) => [language, { ios }]),
  ),
  ios: {
    bundleIdentifier: appId,
    buildNumber: String(buildNumber),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: appId,
    versionCode: buildNumber,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: asset('adaptive-icon.png'),
      monochromeImage: asset('adaptive-icon.png'),
      backgroundColor: BLACK,
    },
    permissions: ['POST_NOTIFICATIONS', 'SCHEDULE_EXACT_ALARM'],
    // Libraries declare these for parts of themselves that Spotset does not use.
    blockedPermissions: [
      'ACCESS_NOTIFICATION_POLICY',
      'ACCESS_WIFI_STATE',
      'FOREGROUND_SERVICE',
      'READ_CALENDAR',
      'WRITE_CALENDAR',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_SETTINGS',
    ].map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', favicon: asset('favicon.png'), themeColor: BLACK },
  experiments: { baseUrl: '/app' },
  plugins: [
    ['expo-audio', { ...noMicrophone, enableBackgroundPlayback: false }],
    'expo-background-task',
    [
      'expo-build-properties',
      { android: { extraMavenRepos: [path.join(notifee, 'android/libs')] } },
    ],
    // From iOS 17 on, the system's own event form needs no permission.
    [
      'expo-calendar',
      {
        calendarPermission,
        remindersPermission: false,
        writeOnlyAccess: true,
        writeOnlyCalendarPermission: false,
      },
    ],
    ['expo-camera', { ...noMicrophone, cameraPermission }],
    ['expo-image-picker', { microphonePermission: false, cameraPermission, photosPermission }],
    ['expo-localization', { supportedLocales: Object.keys(permissionTexts) }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: asset('splash.png'), imageWidth: 200, backgroundColor: BLACK }],
    require.resolve('./plugins/with-notification-icon.cjs'),
  ],
};
