import { existsSync } from 'node:fs';
import { cp, mkdir, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import path from 'node:path';

import plist from '@expo/plist';
import { execa } from 'execa';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { dependencies } from '../../package.json';
import { EXPO_ENVIRONMENT } from '../../scripts/expo';
import { resolveFromRoot } from '../../scripts/paths';

let projectDirectory: string;

// Prebuild rewrites package.json and adds directories, so it runs on a copy.
beforeAll(async () => {
  await mkdir(resolveFromRoot('.cache'), { recursive: true });
  projectDirectory = await mkdtemp(resolveFromRoot('.cache', 'prebuild-'));
  for (const name of [
    'package.json',
    'app.config.ts',
    'firebase.json',
    'assets',
    'scripts',
    'core/brand.ts',
    'core/limits.ts',
  ]) {
    await cp(resolveFromRoot(name), path.join(projectDirectory, name), { recursive: true });
  }
  await symlink(
    resolveFromRoot('node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  await execa('expo', ['prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: {
      ...EXPO_ENVIRONMENT,
      EXPO_NO_GIT_STATUS: '1',
      QUILLANE_APP_URL: 'https://sign.example.com',
    },
    preferLocal: true,
  });
}, 120_000);

afterAll(() => rm(projectDirectory, { recursive: true }));

function readProjectFile(relativePath: string): Promise<string> {
  return readFile(path.join(projectDirectory, relativePath), 'utf8');
}

async function readPlist(name: string) {
  return plist.parse(await readProjectFile(`ios/Quillane/${name}`));
}

describe('the iOS project', () => {
  it('has the bundle identifier', async () => {
    expect(await readProjectFile('ios/Quillane.xcodeproj/project.pbxproj')).toMatch(
      /PRODUCT_BUNDLE_IDENTIFIER = "?com\.quillane\.app/,
    );
  });

  it("opens the app's https links", async () => {
    expect(
      (await readPlist('Quillane.entitlements'))['com.apple.developer.associated-domains'],
    ).toEqual(['applinks:sign.example.com']);
  });

  it('has our own usage texts for the camera, Face ID and photos', async () => {
    expect(await readPlist('Info.plist')).toMatchObject({
      NSCameraUsageDescription: expect.stringContaining('scan paper documents'),
      NSFaceIDUsageDescription: expect.stringContaining('before it signs'),
      NSPhotoLibraryUsageDescription: expect.stringContaining('photos that you choose'),
    });
  });

  it('adopts the scene life cycle, without which it crashes at launch', async () => {
    const { UISceneConfigurations } = (await readPlist('Info.plist')).UIApplicationSceneManifest;
    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
    ]);
    expect(await readProjectFile('ios/Quillane/AppDelegate.swift')).toContain(
      'ExpoReactNativeFactoryProvider',
    );
  });

  it('opens copies of PDFs from other apps', async () => {
    expect(await readPlist('Info.plist')).toMatchObject({
      CFBundleDocumentTypes: [{ LSItemContentTypes: ['com.adobe.pdf'] }],
      LSSupportsOpeningDocumentsInPlace: false,
    });
  });

  it('has a share extension that takes a stack of files', async () => {
    const { NSExtension } = plist.parse(
      await readProjectFile('ios/expo-sharing-extension/Info.plist'),
    );
    expect(NSExtension.NSExtensionAttributes.NSExtensionActivationRule).toMatchObject({
      NSExtensionActivationSupportsFileWithMaxCount: 50,
    });
  });

  it('links the module that makes form fields read-only', async () => {
    const { stdout } = await execa(
      'expo-modules-autolinking',
      ['resolve', '--platform', 'apple', '--json'],
      { cwd: resolveFromRoot(), preferLocal: true },
    );
    expect(JSON.parse(stdout).modules).toContainEqual(
      expect.objectContaining({
        pods: [expect.objectContaining({ podName: 'ReadOnlyPdfForms' })],
        appDelegateSubscribers: ['ReadOnlyPdfFormsSubscriber'],
      }),
    );
  }, 60_000);

  it('asks for nothing else', async () => {
    const usageKeys = Object.keys(await readPlist('Info.plist')).filter((key) =>
      key.endsWith('UsageDescription'),
    );
    // expo-dev-client adds the local network text, with a build phase that strips it from release builds.
    expect(usageKeys.filter((key) => key !== 'NSLocalNetworkUsageDescription').sort()).toEqual([
      'NSCameraUsageDescription',
      'NSFaceIDUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it('declares linked contact data and no tracking in its privacy manifest', async () => {
    const manifest = await readPlist('PrivacyInfo.xcprivacy');
    expect(manifest.NSPrivacyTracking).toBe(false);
    expect(manifest.NSPrivacyCollectedDataTypes).toContainEqual(
      expect.objectContaining({
        NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypeEmailAddress',
        NSPrivacyCollectedDataTypeLinked: true,
      }),
    );
  });
});

describe('the Android project', () => {
  const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';

  function listPermissions(manifest: string, isRemoved: boolean): string[] {
    const tags = manifest.match(/<uses-permission[^>]*>/g) ?? [];
    return tags
      .filter((tag) => tag.includes('tools:node="remove"') === isRemoved)
      .map((tag) => /permission\.(\w+)/.exec(tag)[1]);
  }

  it('has the application id', async () => {
    expect(await readProjectFile('android/app/build.gradle')).toMatch(
      /applicationId ['"]com\.quillane\.app/,
    );
  });

  it("opens the app's https links and its own scheme", async () => {
    const manifest = await readProjectFile(MANIFEST_PATH);
    expect(manifest).toMatch(
      /autoVerify="true"[^]*?android:scheme="https" android:host="sign\.example\.com"/,
    );
    expect(manifest).toContain('android:scheme="quillane"');
  });

  it.each(['VIEW', 'SEND', 'SEND_MULTIPLE'])('takes PDFs by the %s intent', async (action) => {
    const filters = (await readProjectFile(MANIFEST_PATH)).match(
      /<intent-filter[^]*?<\/intent-filter>/g,
    );
    expect(
      filters.filter((filter) => filter.includes('android:mimeType="application/pdf"')),
    ).toContainEqual(expect.stringContaining(`"android.intent.action.${action}"`));
  });

  it("keeps only the permissions in use, once the libraries' manifests are merged", async () => {
    const libraryPaths = Object.keys(dependencies)
      .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter((libraryPath) => existsSync(resolveFromRoot(libraryPath)));
    const manifests = await Promise.all([MANIFEST_PATH, ...libraryPaths].map(readProjectFile));
    const removed = listPermissions(manifests[0], true);
    const requested = new Set(manifests.flatMap((manifest) => listPermissions(manifest, false)));

    expect([...requested].filter((name) => !removed.includes(name)).sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'DETECT_SCREEN_CAPTURE',
      'INTERNET',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
    ]);
  });
});
