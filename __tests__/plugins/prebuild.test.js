import { XML } from 'expo/config-plugins';
import { execFileSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { palettes } from '../../design/colors';

const REPOSITORY_ROOT = path.join(__dirname, '..', '..');
const PREBUILD_TIMEOUT_MS = 180000;
const SOUND_FILES = ['break_chime.wav', 'focus_chime.wav'];
const MAIN_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const RELEASE_MANIFEST = 'android/app/src/release/AndroidManifest.xml';

let projectDirectory;

function resolveOutputPath(relativePath) {
  return path.join(projectDirectory, relativePath);
}

function readOutput(relativePath) {
  return readFileSync(resolveOutputPath(relativePath), 'utf8');
}

function listPlistKeys(relativePath) {
  return [...readOutput(relativePath).matchAll(/<key>(.+?)<\/key>/g)].map(([, key]) => key);
}

async function readManifest(manifestPath) {
  const { manifest } = await XML.readXMLAsync({ path: manifestPath });
  return manifest;
}

async function readPermissions(manifestPath) {
  const manifest = await readManifest(manifestPath);
  return (manifest['uses-permission'] ?? []).map(({ $: attributes }) => ({
    name: attributes['android:name'].replace('android.permission.', ''),
    maxSdkVersion: attributes['android:maxSdkVersion'],
    isRemoved: attributes['tools:node'] === 'remove',
  }));
}

async function readColors(valuesDirectory) {
  const { resources } = await XML.readXMLAsync({
    path: resolveOutputPath(`android/app/src/main/res/${valuesDirectory}/colors.xml`),
  });
  return Object.fromEntries(resources.color.map((color) => [color.$.name, color._]));
}

function listLibraryManifests() {
  const { packages } = JSON.parse(readFileSync(path.join(REPOSITORY_ROOT, 'package-lock.json')));
  return Object.keys(packages)
    .map((packagePath) =>
      path.join(REPOSITORY_ROOT, packagePath, 'android/src/main/AndroidManifest.xml'),
    )
    .filter(existsSync);
}

/** Merges the app's and the npm libraries' manifests. Only Gradle can read Maven dependencies. */
async function mergePermissionNames(appManifests) {
  const manifestPaths = [...appManifests.map(resolveOutputPath), ...listLibraryManifests()];
  const permissions = (await Promise.all(manifestPaths.map(readPermissions))).flat();
  const names = new Set(permissions.map(({ name }) => name));
  permissions.filter(({ isRemoved }) => isRemoved).forEach(({ name }) => names.delete(name));
  return [...names].sort();
}

beforeAll(() => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'interlude-prebuild-'));
  for (const entry of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(path.join(REPOSITORY_ROOT, entry), resolveOutputPath(entry), { recursive: true });
  }
  symlinkSync(
    path.join(REPOSITORY_ROOT, 'node_modules'),
    resolveOutputPath('node_modules'),
    'junction',
  );
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rmSync(projectDirectory, { recursive: true, force: true }));

describe('Android', () => {
  test('a release build has exactly the expected permissions', async () => {
    expect(await mergePermissionNames([RELEASE_MANIFEST, MAIN_MANIFEST])).toEqual([
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'USE_EXACT_ALARM',
      'VIBRATE',
    ]);
  });

  test('a development build keeps INTERNET', async () => {
    expect(await mergePermissionNames([MAIN_MANIFEST])).toContain('INTERNET');
  });

  test('SCHEDULE_EXACT_ALARM is limited to API 32', async () => {
    expect(await readPermissions(resolveOutputPath(MAIN_MANIFEST))).toContainEqual({
      name: 'SCHEDULE_EXACT_ALARM',
      maxSdkVersion: '32',
      isRemoved: false,
    });
  });

  test.each(['com.google.android.c2dm.permission.RECEIVE', 'READ_APP_BADGE'])(
    'the Maven dependency permission %s is removed',
    async (name) => {
      expect(await readPermissions(resolveOutputPath(MAIN_MANIFEST))).toContainEqual({
        name,
        isRemoved: true,
      });
    },
  );

  test('Auto Backup is off', async () => {
    const { application } = await readManifest(resolveOutputPath(MAIN_MANIFEST));

    expect(application[0].$['android:allowBackup']).toBe('false');
  });

  test('the app declares no background service', async () => {
    const { application } = await readManifest(resolveOutputPath(MAIN_MANIFEST));

    expect(application[0].service).toBeUndefined();
  });

  test('the AsyncStorage limit is 256 MB', () => {
    expect(readOutput('android/gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=256$/m);
  });

  test('the chimes are raw resources', () => {
    expect(readdirSync(resolveOutputPath('android/app/src/main/res/raw'))).toEqual(SOUND_FILES);
  });

  test('the adaptive icon has a monochrome layer', () => {
    const iconXml = readOutput('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml');

    expect(iconXml).toContain('<monochrome');
  });

  test.each([
    ['light', 'values'],
    ['dark', 'values-night'],
  ])('the %s splash and accent colors match the palette', async (scheme, valuesDirectory) => {
    expect(await readColors(valuesDirectory)).toMatchObject({
      splashscreen_background: palettes[scheme].background,
      colorAccent: palettes[scheme].focus,
    });
  });
});

describe('iOS', () => {
  test('the only entitlement is time-sensitive notifications', () => {
    expect(listPlistKeys('ios/Interlude/Interlude.entitlements')).toEqual([
      'com.apple.developer.usernotifications.time-sensitive',
    ]);
  });

  test('Info.plist has no usage description', () => {
    const keys = listPlistKeys('ios/Interlude/Info.plist');

    expect(keys.filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
  });

  test('Info.plist has no background mode', () => {
    expect(listPlistKeys('ios/Interlude/Info.plist')).not.toContain('UIBackgroundModes');
  });

  test.each(SOUND_FILES)('%s is a bundle resource', (fileName) => {
    expect(readOutput('ios/Interlude.xcodeproj/project.pbxproj')).toContain(
      `${fileName} in Resources`,
    );
  });

  test('the app icon has dark and tinted variants', () => {
    const { images } = JSON.parse(
      readOutput('ios/Interlude/Images.xcassets/AppIcon.appiconset/Contents.json'),
    );

    const variants = images.map(({ appearances }) => appearances?.[0].value ?? 'default');
    expect(variants).toEqual(['default', 'dark', 'tinted']);
  });
});
