import type { ExpoConfig } from 'expo/config';
import { CodeGenerator, type ConfigPlugin, withAppDelegate, withEntitlementsPlist } from 'expo/config-plugins';

const appId = process.env.SCHOOLDESK_APP_ID ?? 'org.schooldesk.app';
const serverUrl = process.env.SCHOOLDESK_SERVER_URL;
// Stores and devices take only a higher number than the last, and the clock needs nobody to remember it.
const buildNumber = Math.floor(Date.now() / 60_000);
const cameraPermission = 'Schooldesk uses the camera to photograph a problem and to scan asset tags.';
const photosPermission = 'Schooldesk attaches the photos that you choose to a ticket, request or article.';

const config: ExpoConfig = {
  name: 'Schooldesk',
  slug: 'schooldesk',
  scheme: 'schooldesk',
  version: '0.2.0',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: appId, supportsTablet: true, buildNumber: String(buildNumber) },
  android: {
    package: appId,
    versionCode: buildNumber,
    // Saved records stay out of cloud backups.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#4648d4',
    },
    // Libraries ask for these for features that the app leaves unused.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 112,
        backgroundColor: '#f8f9ff',
        dark: { backgroundColor: '#0c1220' },
      },
    ],
    ['expo-camera', { cameraPermission, microphonePermission: false, recordAudioAndroid: false }],
    ['expo-image-picker', { cameraPermission, photosPermission, microphonePermission: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-localization',
    '@react-native-community/datetimepicker',
    // Built with Xcode 27, an app without scenes ends at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    './plugins/releaseSigning',
    [
      './plugins/serverTrust',
      { serverUrl, caFile: process.env.SCHOOLDESK_CA_FILE, allowHttp: process.env.SCHOOLDESK_ALLOW_HTTP === '1' },
    ],
  ],
  extra: { serverUrl },
};

// Installing expo-notifications adds the push entitlement, which local notifications do not need.
const withoutPush: ConfigPlugin = (app) =>
  withEntitlementsPlist(app, (project) => {
    delete project.modResults['aps-environment'];
    return project;
  });

// The folder is that of sync/files/vault.ts. Its mark covers all it holds, and is set again at each launch.
const EXCLUDE_UNSENT_FILES = `    var unsent = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("unsent", isDirectory: true)
    var unsentValues = URLResourceValues()
    unsentValues.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: unsent, withIntermediateDirectories: true)
    try? unsent.setResourceValues(unsentValues)`;

// iOS backs up the documents folder and may empty the caches, and expo-file-system cannot mark a folder.
const withoutUnsentFilesInBackups: ConfigPlugin = (app) =>
  withAppDelegate(app, (project) => {
    project.modResults.contents = CodeGenerator.mergeContents({
      src: project.modResults.contents,
      newSrc: EXCLUDE_UNSENT_FILES,
      tag: 'unsent-files',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return project;
  });

export default withoutPush(withoutUnsentFilesInBackups(config));
