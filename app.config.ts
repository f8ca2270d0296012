// Lets this file import other TypeScript files.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { readBuildEnvironment } from './plugins/buildEnvironment';
import { NATIVE_LOCALES } from './plugins/nativeStrings';
import { ANDROID_WIDGET_OPTIONS, IOS_WIDGETS } from './plugins/widgetOptions';
import { findScriptureAssetError } from './scripts/scripture/assetManifest';
import { LINK_SCHEME } from './src/core/links/appLink';
import { getShortcutIconName, SHORTCUT_IDS } from './src/core/links/shortcuts';
import { APP_MARK } from './src/core/theme/appMark';
import { BRAND_COLOUR, getPalette } from './src/core/theme/palette';

const APP_ID = 'org.canonarch.app';
/** Increase it for each upload to a store. */
const BUILD_NUMBER = 1;

/** The theme is unknown until the settings are read, so every launch starts in the darkest one. */
const LAUNCH_BACKGROUND = getPalette('church', BRAND_COLOUR).pageBackground;

const SHORTCUT_ICONS = Object.fromEntries(
  SHORTCUT_IDS.map(getShortcutIconName).map((name) => [
    name,
    { foregroundImage: `./assets/icons/${name}.png`, backgroundColor: APP_MARK.topColour },
  ]),
);

const { isDevelopment, serverUrls, appleTeamId } = readBuildEnvironment(
  process.env,
  findScriptureAssetError(),
);

const config: ExpoConfig = {
  name: 'Canonarch',
  slug: 'canonarch',
  version,
  scheme: LINK_SCHEME,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  backgroundColor: LAUNCH_BACKGROUND,
  icon: './assets/icons/icon.png',
  locales: NATIVE_LOCALES,
  extra: { serverUrls },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    appleTeamId,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: [
        // The app's own preferences, and the timeline that it shares with its widgets.
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
          NSPrivacyAccessedAPITypeReasons: ['CA92.1', '1C8F.1'],
        },
      ],
    },
  },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive_foreground.png',
      backgroundImage: './assets/icons/adaptive_background.png',
      monochromeImage: './assets/icons/adaptive_monochrome.png',
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
    ],
  },
  plugins: [
    // Mods run in reverse order, so the local plugins see what the libraries' plugins have added.
    './plugins/withoutUnusedCapabilities.ts',
    './plugins/withoutKeyViewHighlight.ts',
    './plugins/withDefaultStrings.ts',
    './plugins/withDeviceTransfer.ts',
    './plugins/withEarlyExtensionEmbedding.ts',
    './plugins/withLatestIntent.ts',
    './plugins/withRetainedActivity.ts',
    'expo-background-task',
    ['expo-dev-client', { addGeneratedScheme: isDevelopment }],
    ['expo-localization', { supportsRTL: false }],
    ['expo-quick-actions', { androidIcons: SHORTCUT_ICONS }],
    [
      'expo-splash-screen',
      { image: './assets/icons/splash.png', imageWidth: 180, backgroundColor: LAUNCH_BACKGROUND },
    ],
    [
      'expo-widgets',
      { bundleIdentifier: `${APP_ID}.widgets`, groupIdentifier: `group.${APP_ID}`, widgets: IOS_WIDGETS },
    ],
    ['react-native-android-widget', ANDROID_WIDGET_OPTIONS],
  ],
};

export default config;
