import type { ExpoConfig } from 'expo/config';
import { z } from 'zod';

import { BRAND } from '../core/brand';
import { version } from '../package.json';
import { PRIVACY_MANIFEST } from './privacyManifest';

const APP_ID = 'com.quillane.app';
const faceIDPermission =
  'Quillane uses Face ID to confirm that it is you before it signs a document.';
const cameraPermission = 'Quillane uses the camera to scan paper documents.';
const photosPermission = 'Quillane adds the photos that you choose to a scan.';

/** Libraries and the project template request these, and the app uses none of them. */
const UNUSED_ANDROID_PERMISSIONS = [
  'ACCESS_WIFI_STATE',
  'DOWNLOAD_WITHOUT_NOTIFICATION',
  'READ_EXTERNAL_STORAGE',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'WAKE_LOCK',
  'WRITE_EXTERNAL_STORAGE',
];

/** Google Play needs a larger integer for each upload. Version 1.2.3 gives 1002003. */
function getVersionCode(): number {
  return version.split('.').reduce((code, part) => code * 1000 + Number(part), 0);
}

function readHttpsUrl(name: string): string | undefined {
  const schema = z.url({ protocol: /^https$/, error: `${name} must be an https URL` }).optional();
  return schema.parse(process.env[name])?.replace(/\/$/, '');
}

/** The public settings of a release build. The app reads them through `expo-constants`. */
export function readBuildSettings() {
  return {
    projectId: process.env.QUILLANE_PROJECT_ID,
    apiKey: process.env.QUILLANE_API_KEY,
    functionsUrl: readHttpsUrl('QUILLANE_FUNCTIONS_URL'),
    appUrl: readHttpsUrl('QUILLANE_APP_URL'),
    bugsnagApiKey: process.env.QUILLANE_BUGSNAG_API_KEY,
  };
}

interface AppConfigOptions {
  platforms: ExpoConfig['platforms'];
  /** The path of `assets/` from the entry's directory. */
  assetsPath: string;
  settings: Partial<ReturnType<typeof readBuildSettings>>;
}

/** The Expo config that the phone, browser and dev entries share. */
export function createAppConfig({ platforms, assetsPath, settings }: AppConfigOptions): ExpoConfig {
  const linkHosts = settings.appUrl ? [new URL(settings.appUrl).hostname] : [];
  return {
    name: BRAND.name,
    slug: 'quillane',
    scheme: 'quillane',
    description: 'Route, approve and sign documents with keys that never leave your device.',
    version,
    platforms,
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    primaryColor: BRAND.primary,
    icon: `${assetsPath}/icon.png`,
    ios: {
      bundleIdentifier: APP_ID,
      buildNumber: version,
      supportsTablet: true,
      associatedDomains: linkHosts.map((host) => `applinks:${host}`),
      // The app uses cryptography only for TLS and digital signatures, which are exempt.
      config: { usesNonExemptEncryption: false },
      infoPlist: { CFBundleAllowMixedLocalizations: true },
      privacyManifests: PRIVACY_MANIFEST,
    },
    android: {
      package: APP_ID,
      versionCode: getVersionCode(),
      // A backup would copy the session and the offline lists off the device.
      allowBackup: false,
      adaptiveIcon: {
        backgroundColor: BRAND.primary,
        foregroundImage: `${assetsPath}/icon-foreground.png`,
        monochromeImage: `${assetsPath}/icon-foreground.png`,
      },
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
      intentFilters: linkHosts.map((host) => ({
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: [{ scheme: 'https', host }],
      })),
    },
    web: { output: 'single', favicon: `${assetsPath}/favicon.png`, themeColor: BRAND.primary },
    locales: { ru: `${assetsPath}/permissions.ru.json` },
    plugins: [
      [
        'expo-splash-screen',
        {
          image: `${assetsPath}/icon-foreground.png`,
          imageWidth: 220,
          backgroundColor: BRAND.primary,
        },
      ],
      [
        'expo-camera',
        {
          cameraPermission,
          microphonePermission: false,
          recordAudioAndroid: false,
          barcodeScannerEnabled: false,
        },
      ],
      ['expo-image-picker', { cameraPermission, photosPermission, microphonePermission: false }],
      ['expo-local-authentication', { faceIDPermission }],
      ['expo-secure-store', { faceIDPermission }],
      ['expo-localization', { supportedLocales: ['en', 'ru'] }],
      '@react-native-community/datetimepicker',
      '@config-plugins/react-native-blob-util',
      '@config-plugins/react-native-pdf',
    ],
    extra: settings,
  };
}
