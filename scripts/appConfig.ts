import type { ExpoConfig } from 'expo/config';
import { z } from 'zod';

import { BRAND } from '../core/brand';
import { LIMITS } from '../core/limits';
import { firestore } from '../firebase.json';
import { version } from '../package.json';
import { PRIVACY_MANIFEST } from './privacyManifest';

const APP_ID = 'com.quillane.app';
const PDF_MIME_TYPE = 'application/pdf';
const faceIDPermission =
  'Quillane uses Face ID to confirm that it is you before it signs a document or unlocks.';
const cameraPermission = 'Quillane uses the camera to scan paper documents.';
const photosPermission = 'Quillane adds the photos that you choose to a scan.';

/**
 * Libraries and the project template request these, and the app uses none of them.
 * DETECT_SCREEN_CAPTURE must stay: expo-screen-capture registers a callback that needs it at launch.
 */
const UNUSED_ANDROID_PERMISSIONS = [
  'ACCESS_WIFI_STATE',
  'DOWNLOAD_WITHOUT_NOTIFICATION',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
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
    databaseId: firestore.database,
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
      infoPlist: {
        CFBundleAllowMixedLocalizations: true,
        CFBundleDocumentTypes: [
          {
            CFBundleTypeName: 'PDF',
            CFBundleTypeRole: 'Viewer',
            LSHandlerRank: 'Alternate',
            LSItemContentTypes: ['com.adobe.pdf'],
          },
        ],
        // The app gets a copy, which it can read without a security scope.
        LSSupportsOpeningDocumentsInPlace: false,
      },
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
      intentFilters: [
        ...linkHosts.map((host) => ({
          action: 'VIEW',
          autoVerify: true,
          category: ['BROWSABLE', 'DEFAULT'],
          data: [{ scheme: 'https', host }],
        })),
        {
          action: 'VIEW',
          category: ['DEFAULT'],
          data: [{ scheme: 'content', mimeType: PDF_MIME_TYPE }],
        },
      ],
    },
    web: { output: 'single', favicon: `${assetsPath}/favicon.png`, themeColor: BRAND.primary },
    locales: { ru: `${assetsPath}/permissions.ru.json` },
    plugins: [
      // An app that is built with the iOS 27 SDK and has no scene manifest crashes at launch.
      ['expo-build-properties', { ios: { enableSceneSupport: true } }],
      [
        'expo-sharing',
        {
          ios: {
            enabled: true,
            extensionBundleIdentifier: `${APP_ID}.share`,
            appGroupId: `group.${APP_ID}`,
            activationRule: { supportsFileWithMaxCount: LIMITS.batchDocuments },
          },
          android: {
            enabled: true,
            singleShareMimeTypes: [PDF_MIME_TYPE],
            multipleShareMimeTypes: [PDF_MIME_TYPE],
          },
        },
      ],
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
