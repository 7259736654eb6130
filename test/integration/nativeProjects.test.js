import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { EXPO_CLI, ROOT_DIRECTORY } from '../../scripts/paths';

const PREBUILD_TIMEOUT_MS = 180_000;

let projectDirectory;

const readProjectFile = (file) => fs.readFileSync(path.join(projectDirectory, file), 'utf8');

async function readManifest(file) {
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(file);
  return manifest;
}

const readAppManifest = (variant) =>
  readManifest(path.join(projectDirectory, 'android/app/src', variant, 'AndroidManifest.xml'));

function listLibraryManifestFiles() {
  const { dependencies } = JSON.parse(readProjectFile('package.json'));
  return Object.keys(dependencies)
    .map((name) =>
      path.join(ROOT_DIRECTORY, 'node_modules', name, 'android/src/main/AndroidManifest.xml'),
    )
    .filter((file) => fs.existsSync(file));
}

/** Merges the app's and its libraries' permissions as Gradle does. */
async function listAndroidPermissions() {
  const manifests = await Promise.all([
    readAppManifest('main'),
    ...listLibraryManifestFiles().map(readManifest),
  ]);
  const entries = manifests.flatMap((manifest) => manifest['uses-permission'] ?? []);
  const permissions = new Set(entries.map(({ $ }) => $['android:name']));
  for (const { $ } of entries) {
    if ($['tools:node'] === 'remove') permissions.delete($['android:name']);
  }
  return [...permissions].map((name) => name.replace('android.permission.', '')).sort();
}

beforeAll(() => {
  projectDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'waybill-prebuild-'));
  for (const name of ['app.json', 'assets', 'package.json', 'plugins']) {
    fs.cpSync(path.join(ROOT_DIRECTORY, name), path.join(projectDirectory, name), {
      recursive: true,
    });
  }
  const modulesDirectory = path.join(ROOT_DIRECTORY, 'node_modules');
  fs.symlinkSync(modulesDirectory, path.join(projectDirectory, 'node_modules'), 'junction');
  execFileSync(process.execPath, [EXPO_CLI, 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1' },
    stdio: 'pipe',
  });
}, PREBUILD_TIMEOUT_MS);

afterAll(() => fs.rmSync(projectDirectory, { recursive: true }));

describe('the Android project', () => {
  test('requests only the permissions that the app uses', async () => {
    expect(await listAndroidPermissions()).toEqual([
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'VIBRATE',
      // expo-image-picker needs it to take a photo on Android 9 and older.
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('allows plain HTTP in debug builds only', async () => {
    const readSetting = async (variant) =>
      (await readAppManifest(variant)).application[0].$['android:usesCleartextTraffic'];

    expect(await readSetting('main')).toBeUndefined();
    expect(await readSetting('debug')).toBe('true');
  });

  test('keeps passenger data out of backups', async () => {
    const [application] = (await readAppManifest('main')).application;

    expect(application.$['android:allowBackup']).toBe('false');
  });

  test('declares no background service', async () => {
    const [application] = (await readAppManifest('main')).application;

    expect(application.service ?? []).toEqual([]);
  });
});

describe('the iOS project', () => {
  const readInfoPlist = () => readProjectFile('ios/Waybill/Info.plist');

  test('explains only the permissions that the app uses', () => {
    expect(readInfoPlist().match(/NS\w+UsageDescription/g)).toEqual([
      'NSCameraUsageDescription',
      // expo-dev-client's build phase removes it from release builds.
      'NSLocalNetworkUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test('refuses plain HTTP to the internet', () => {
    expect(readInfoPlist()).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  });

  test('has no background mode and no entitlement', () => {
    expect(readInfoPlist()).not.toContain('UIBackgroundModes');
    expect(readProjectFile('ios/Waybill/Waybill.entitlements')).not.toContain('<key>');
  });

  test('rotates on an iPad', () => {
    const [orientations] = readInfoPlist().match(/Orientations~ipad<\/key>.*?<\/array>/s);

    expect(orientations).toContain('UIInterfaceOrientationPortrait');
    expect(orientations).toContain('UIInterfaceOrientationLandscapeLeft');
  });
});
