import plist from '@expo/plist';
import { AndroidConfig, XML } from 'expo/config-plugins';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

type Manifest = AndroidConfig.Manifest.AndroidManifest['manifest'];

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const MODULES_DIRECTORY = path.join(PROJECT_DIRECTORY, 'node_modules');
const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins'];
const PREBUILD_ENVIRONMENT = {
  CI: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};
const MAIN_MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const RELEASE_MANIFEST_PATH = 'android/app/src/release/AndroidManifest.xml';
const INFO_PLIST_PATH = 'ios/Opora/Info.plist';

let outputDirectory: string;
let mainManifest: Manifest;
let releaseManifest: Manifest;
let dependencyManifests: Manifest[];

function readOutputFile(relativePath: string): string {
  return fs.readFileSync(path.join(outputDirectory, relativePath), 'utf8');
}

async function readManifest(filePath: string): Promise<Manifest> {
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(filePath);
  return manifest;
}

function findManifestsWithPermissions(directory: string): string[] {
  return fs
    .readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => /^AndroidManifest.*\.xml$/.test(entry.name))
    .map((entry) => path.join(entry.parentPath, entry.name))
    .filter((filePath) => fs.readFileSync(filePath, 'utf8').includes('<uses-permission'));
}

function listPermissions(manifests: Manifest[], mergeRule: 'merge' | 'remove'): string[] {
  return manifests
    .flatMap((manifest) => [
      ...(manifest['uses-permission'] ?? []),
      ...(manifest['uses-permission-sdk-23'] ?? []),
    ])
    .filter((permission) => (permission.$['tools:node'] === 'remove') === (mergeRule === 'remove'))
    .map((permission) => permission.$['android:name']);
}

beforeAll(async () => {
  outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'opora-prebuild-'));
  for (const name of PREBUILD_INPUTS) {
    fs.cpSync(path.join(PROJECT_DIRECTORY, name), path.join(outputDirectory, name), { recursive: true });
  }
  fs.symlinkSync(MODULES_DIRECTORY, path.join(outputDirectory, 'node_modules'), 'junction');
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: outputDirectory,
    env: { ...process.env, ...PREBUILD_ENVIRONMENT },
    stdio: 'pipe',
  });

  mainManifest = await readManifest(path.join(outputDirectory, MAIN_MANIFEST_PATH));
  releaseManifest = await readManifest(path.join(outputDirectory, RELEASE_MANIFEST_PATH));
  dependencyManifests = await Promise.all(findManifestsWithPermissions(MODULES_DIRECTORY).map(readManifest));
}, 180_000);

afterAll(() => fs.rmSync(outputDirectory, { recursive: true, force: true }));

test('acceptance check 12, No location: neither platform declares a location permission', () => {
  const declarations = [
    ...listPermissions([mainManifest, releaseManifest, ...dependencyManifests], 'merge'),
    ...Object.keys(plist.parse(readOutputFile(INFO_PLIST_PATH))),
  ];

  expect(declarations.filter((name) => /location/i.test(name))).toEqual([]);
});

describe('Android', () => {
  test('the dependency scan finds the permissions of expo-file-system', () => {
    expect(listPermissions(dependencyManifests, 'merge')).toContain('android.permission.INTERNET');
  });

  test('a release build removes every requested permission', () => {
    const requestedNames = listPermissions([mainManifest, releaseManifest, ...dependencyManifests], 'merge');
    const removedNames = listPermissions([mainManifest, releaseManifest], 'remove');

    expect(requestedNames.filter((name) => !removedNames.includes(name))).toEqual([]);
  });

  test('a debug build can reach Metro', () => {
    expect(listPermissions([mainManifest], 'merge')).toEqual(['android.permission.INTERNET']);
  });

  test.each([
    ['android:allowBackup', 'false'],
    ['android:dataExtractionRules', '@xml/data_extraction_rules'],
  ])('%s is %s', (attributeName, expectedValue) => {
    expect(mainManifest.application?.[0]?.$[attributeName]).toBe(expectedValue);
  });

  test.each(['cloud-backup', 'device-transfer'])('%s excludes the database', async (section) => {
    const rules = await XML.parseXMLAsync(
      readOutputFile('android/app/src/main/res/xml/data_extraction_rules.xml'),
    );

    expect(rules).toHaveProperty(
      ['data-extraction-rules', section, 0, 'exclude'],
      expect.arrayContaining([{ $: { domain: 'database', path: '.' } }]),
    );
  });

  test('a change of the system font size does not recreate the activity', () => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow({ manifest: mainManifest });

    expect(activity.$['android:configChanges']).toContain('fontScale');
  });

  test('the database may grow to 64 MB', () => {
    expect(readOutputFile('android/gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=64$/m);
  });

  test.each(['tel', 'mailto', 'geo', 'http', 'https'])('the %s scheme can be queried', (scheme) => {
    expect(mainManifest.queries[0]?.intent).toContainEqual(
      expect.objectContaining({
        action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
        data: [{ $: { 'android:scheme': scheme } }],
      }),
    );
  });

  test('over-the-air updates are disabled', () => {
    expect(mainManifest.application?.[0]?.['meta-data']).toContainEqual({
      $: { 'android:name': 'expo.modules.updates.ENABLED', 'android:value': 'false' },
    });
  });
});

describe('iOS', () => {
  test('no permission has a usage description', () => {
    expect(readOutputFile(INFO_PLIST_PATH)).not.toContain('UsageDescription');
  });

  test.each([
    ['RCTAsyncStorageExcludeFromBackup', true],
    ['LSApplicationQueriesSchemes', ['http', 'https', 'mailto', 'tel', 'maps']],
  ])('%s is %j', (key, expectedValue) => {
    expect(plist.parse(readOutputFile(INFO_PLIST_PATH))[key]).toEqual(expectedValue);
  });

  test('the app has no entitlement, such as iCloud', () => {
    expect(Object.keys(plist.parse(readOutputFile('ios/Opora/Opora.entitlements')))).toEqual([]);
  });

  test('over-the-air updates are disabled', () => {
    expect(plist.parse(readOutputFile('ios/Opora/Supporting/Expo.plist')).EXUpdatesEnabled).toBe(false);
  });
});
