import { AndroidConfig } from 'expo/config-plugins';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';

import { CERTIFICATE_DIRECTORY } from '@/entities/certificate/lib/contentAddress';
import { createTemporaryDirectory } from '@dev/node/temporaryDirectory';

const PROJECT_ROOT = path.resolve(import.meta.dirname, '..');
const PREBUILD_INPUTS = [
  'app.config.ts',
  'package.json',
  'assets',
  'intents',
  'modules',
  'plugins',
];
const ANDROID_SOURCE_DIRECTORY = 'android/app/src/main';
const MAIN_ACTIVITY_PATH = `${ANDROID_SOURCE_DIRECTORY}/java/app/perennial/mobile/MainActivity.kt`;
const MANIFEST_PATH = 'src/main/AndroidManifest.xml';

const resolveModule = createRequire(import.meta.url).resolve;
const outputDirectory = createTemporaryDirectory();

const readOutput = (filePath: string) =>
  fs.readFileSync(path.join(outputDirectory, filePath), 'utf8');

const runCommand = (moduleName: string, commandArguments: string[]) =>
  execFileSync(process.execPath, [resolveModule(moduleName), ...commandArguments], {
    cwd: outputDirectory,
    encoding: 'utf8',
    env: { ...process.env, APP_VARIANT: '', CI: '1', EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
  });

const runAutolinking = (command: string, platform: string) =>
  JSON.parse(runCommand('expo/bin/autolinking', [command, '--platform', platform, '--json']));

async function readPermissions(manifestPath: string) {
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  return (manifest['uses-permission'] ?? []).map(({ $ }) => ({
    name: $['android:name'],
    isRemoved: $['tools:node'] === 'remove',
  }));
}

/** Merges as Gradle does. The manifests of Maven dependencies are not available before a build. */
async function getMergedPermissions() {
  const expoModules: { projects: { sourceDir: string }[] }[] = runAutolinking(
    'resolve',
    'android',
  ).modules;
  const libraries: Record<string, { platforms: { android?: { sourceDir: string } } }> =
    runAutolinking('react-native-config', 'android').dependencies;
  const manifestPaths = [
    { sourceDir: path.join(outputDirectory, 'android/app') },
    ...expoModules.flatMap((expoModule) => expoModule.projects),
    ...Object.values(libraries).flatMap((library) => library.platforms.android ?? []),
  ]
    .map(({ sourceDir }) => path.join(sourceDir, MANIFEST_PATH))
    .filter((manifestPath) => fs.existsSync(manifestPath));

  const permissions = (await Promise.all(manifestPaths.map(readPermissions))).flat();
  const names = new Set(permissions.map(({ name }) => name));
  permissions.filter(({ isRemoved }) => isRemoved).forEach(({ name }) => names.delete(name));
  return [...names].sort();
}

beforeAll(() => {
  for (const name of PREBUILD_INPUTS) {
    fs.cpSync(path.join(PROJECT_ROOT, name), path.join(outputDirectory, name), { recursive: true });
  }
  fs.symlinkSync(
    path.join(PROJECT_ROOT, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
    'junction',
  );
  runCommand('expo/bin/cli', ['prebuild', '--no-install']);
});

describe('the iOS release project', () => {
  test('has a widget target for the home screen and the lock screen', () => {
    expect(readOutput('ios/Perennial.xcodeproj/project.pbxproj')).toMatch(
      /PRODUCT_BUNDLE_IDENTIFIER = "?app\.perennial\.mobile\.widgets"?;/,
    );
    expect(readOutput('ios/ExpoWidgetsTarget/PerennialWidget.swift')).toContain(
      '[.systemSmall, .systemMedium, .accessoryCircular, .accessoryRectangular, .accessoryInline]',
    );
  });

  test('compiles the Siri intent into the app target', () => {
    expect(readOutput('ios/Perennial.xcodeproj/project.pbxproj')).toMatch(
      /name = Perennial;[^}]*fileSystemSynchronizedGroups = \(\s*\w+ \/\* intents \*\//,
    );
  });

  test('declares both quick actions with their routes', () => {
    const routes = readOutput('ios/Perennial/Info.plist').matchAll(
      /<key>route<\/key>\s*<string>(.*)<\/string>/g,
    );

    expect([...routes].map(([, route]) => route)).toEqual([
      '/activities/new',
      '/capture?source=camera',
    ]);
  });

  test('has a share extension for PDFs and images', () => {
    expect(readOutput('ios/expo-sharing-extension/Info.plist')).toMatch(
      /com\.adobe\.pdf.*public\.image/,
    );
  });

  test('adopts the scene life cycle', () => {
    expect(readOutput('ios/Perennial/Info.plist')).toContain('EXExpoAppSceneDelegate');
  });

  test('is entitled to iCloud and the app group, and not to push', () => {
    const keys = readOutput('ios/Perennial/Perennial.entitlements').match(/(?<=<key>)[^<]+/g);

    expect(keys).toEqual([
      'com.apple.developer.icloud-container-environment',
      'com.apple.developer.icloud-container-identifiers',
      'com.apple.developer.icloud-services',
      'com.apple.developer.ubiquity-container-identifiers',
      'com.apple.security.application-groups',
    ]);
  });

  test('asks for the camera and photos, and not for the microphone', () => {
    expect(readOutput('ios/Perennial/Info.plist').match(/\w+UsageDescription/g)).toEqual([
      'NSCameraUsageDescription',
      // expo-dev-launcher adds this key, and a build phase that removes it from a release build.
      'NSLocalNetworkUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });
});

describe('the Android release project', () => {
  const readManifest = () => readOutput(`${ANDROID_SOURCE_DIRECTORY}/AndroidManifest.xml`);
  const readResource = (name: string) => readOutput(`${ANDROID_SOURCE_DIRECTORY}/res/xml/${name}`);

  test('requests exactly these permissions, without INTERNET or the microphone', async () => {
    expect(await getMergedPermissions()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.CAMERA',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('has a resizable widget that updates hourly', () => {
    const providerXml = readResource('widgetprovider_perennialwidget.xml');

    expect(readManifest()).toContain('android:name=".widget.PerennialWidget"');
    expect(providerXml).toContain('android:resizeMode="horizontal|vertical"');
    expect(providerXml).toContain('android:updatePeriodMillis="3600000"');
  });

  test('binds both shortcuts to the App Action as deep links', () => {
    const shortcuts = readResource('shortcuts.xml').matchAll(
      /<shortcut .*?android:data="(.*?)".*?<capability-binding android:key="(.*?)"/gs,
    );

    expect(readManifest()).toContain('android:resource="@xml/shortcuts"');
    expect([...shortcuts].map((match) => match.slice(1))).toEqual([
      ['perennial://activities/new', 'actions.intent.OPEN_APP_FEATURE'],
      ['perennial://capture?source=camera', 'actions.intent.OPEN_APP_FEATURE'],
    ]);
  });

  test.each(['SEND', 'SEND_MULTIPLE'])('receives PDFs and images through %s', (action) => {
    expect(readManifest().replace(/>\s+</g, '><')).toContain(
      `"android.intent.action.${action}"/><data android:mimeType="application/pdf"/><data android:mimeType="image/*"/>`,
    );
  });

  test('discards a replayed intent before any library reads it', () => {
    expect(readOutput(MAIN_ACTIVITY_PATH)).toMatch(
      /fun onCreate\(.*LAUNCHED_FROM_HISTORY.*super\.onCreate/s,
    );
  });

  test('stores a new intent for the router to read at start-up', () => {
    const source = readOutput(MAIN_ACTIVITY_PATH);

    expect(source).toMatch(/class MainActivity.*fun onNewIntent\(.*setIntent\(intent\)/s);
    expect(source.match(/fun onNewIntent\(/g)).toHaveLength(1);
  });

  test.each(['backup_rules', 'data_extraction_rules'])('%s excludes certificates', (name) => {
    expect(readManifest()).toContain(`"@xml/${name}"`);
    expect(readResource(`${name}.xml`)).toContain(
      `<exclude domain="file" path="${CERTIFICATE_DIRECTORY}"/>`,
    );
  });
});

test.each(['apple', 'android'])('autolinking finds the local modules for %s', (platform) => {
  const expoModules: { packageName: string }[] = runAutolinking('resolve', platform).modules;

  expect(expoModules.map((expoModule) => expoModule.packageName)).toEqual(
    expect.arrayContaining(['document-reader', 'shortcuts', 'store-billing']),
  );
});
