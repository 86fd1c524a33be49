// Lets this file and the watch target's configuration import TypeScript modules.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { colors } from './src/theme';

const APPLICATION_ID = 'app.cueline';
const NOTIFICATION_ICON = './assets/notification-icon.png';

const googleMapsApiKey = {
  ios: process.env.GOOGLE_MAPS_IOS_API_KEY,
  android: process.env.GOOGLE_MAPS_ANDROID_API_KEY,
};

const config: ExpoConfig = {
  name: 'Cueline',
  slug: 'cueline',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: colors.background,
  primaryColor: colors.accent,
  icon: './assets/icon.png',
  experiments: { reactCompiler: true },
  updates: { enabled: false },
  extra: { googleMapsApiKey },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    // Cues are spoken while the phone is locked. expo-location adds the location mode.
    infoPlist: { UIBackgroundModes: ['audio'] },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: colors.background,
    },
  },
  plugins: [
    // Mods run in reverse order of this list, so the first plugin sees what the others added.
    './plugins/withoutUnusedCapabilities',
    './plugins/withAndroidDataExtractionRules',
    './plugins/withAsyncStorageSize',
    './plugins/withGpxDocumentType',
    '@bacons/apple-targets',
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    // An app built with Xcode 27 traps at launch unless it adopts the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Cueline follows your progress along the course to give each cue in the right place. Your location stays on this device.',
        locationAlwaysAndWhenInUsePermission:
          'Cueline keeps giving cues while your phone is locked in a pocket. It uses your location only during guidance.',
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        androidForegroundServiceIcon: NOTIFICATION_ICON,
      },
    ],
    ['expo-notifications', { icon: NOTIFICATION_ICON, color: colors.accent }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 160, backgroundColor: colors.background },
    ],
    [
      'react-native-maps',
      {
        iosGoogleMapsApiKey: googleMapsApiKey.ios,
        androidGoogleMapsApiKey: googleMapsApiKey.android,
      },
    ],
  ],
};

export default config;
