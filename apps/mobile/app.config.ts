// Lets this file import TypeScript modules.
import 'tsx/cjs';

import { COLORS } from '@fanoos/design-tokens';
import type { ExpoConfig } from 'expo/config';

import { ANDROID_FILE_INTENT_FILTERS, IOS_FILE_TYPE_ENTRIES } from './plugins/scriptFileTypes';
import { withFoldableActivity } from './plugins/withFoldableActivity';
import { withScriptBackup } from './plugins/withScriptBackup';
import { withSingleUseLaunchUrl } from './plugins/withSingleUseLaunchUrl';
import { withStorageSize } from './plugins/withStorageSize';
import { resources } from './src/i18n/resources';

const APPLICATION_ID = 'app.fanoos.writer';

const WIDGET_FONTS = [
  'source-serif-4/700Bold/SourceSerif4_700Bold.ttf',
  'ibm-plex-sans/600SemiBold/IBMPlexSans_600SemiBold.ttf',
  'ibm-plex-sans-arabic/600SemiBold/IBMPlexSansArabic_600SemiBold.ttf',
  'ibm-plex-sans-devanagari/600SemiBold/IBMPlexSansDevanagari_600SemiBold.ttf',
].map(fontPath => require.resolve(`@expo-google-fonts/${fontPath}`));

const WIDGET = {
  name: 'LastDraft',
  label: 'Fanoos',
  minWidth: '250dp',
  minHeight: '150dp',
  targetCellWidth: 4,
  targetCellHeight: 2,
  resizeMode: 'horizontal|vertical',
};

const PERMISSION_PROMPTS = Object.entries(resources).map(([language, { device }]) => [
  language,
  {
    ios: {
      NSCameraUsageDescription: device.permissions.camera,
      NSPhotoLibraryUsageDescription: device.permissions.photos,
    },
  },
]);

const config: ExpoConfig = {
  name: 'Fanoos',
  slug: 'fanoos',
  version: '1.0.0',
  scheme: 'fanoos',
  platforms: ['android', 'ios'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: Object.fromEntries(PERMISSION_PROMPTS),
  ios: { bundleIdentifier: APPLICATION_ID, supportsTablet: true, infoPlist: IOS_FILE_TYPE_ENTRIES },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: COLORS.dark.pageBackground,
    },
    intentFilters: ANDROID_FILE_INTENT_FILTERS,
    blockedPermissions: [
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 160,
        backgroundColor: COLORS.light.screenBackground,
        dark: { image: './assets/splash-dark.png', backgroundColor: COLORS.dark.screenBackground },
      },
    ],
    // The app mirrors itself with a direction style, which needs no restart; native RTL stays off.
    ['expo-localization', { supportedLocales: Object.keys(resources), supportsRTL: false }],
    [
      'expo-image-picker',
      {
        cameraPermission: resources.en.device.permissions.camera,
        photosPermission: resources.en.device.permissions.photos,
        microphonePermission: false,
      },
    ],
    // Its own backup rules would leave out everything except shared preferences.
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
    ['react-native-android-widget', { fonts: WIDGET_FONTS, widgets: [WIDGET] }],
  ],
};

export default withFoldableActivity(
  withScriptBackup(withSingleUseLaunchUrl(withStorageSize(config))),
);
