import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { darkColors, lightColors } from '@/constants/colors';

import { dependencies, version } from '../../package.json';
import withDataExtractionRules from '../../plugins/withDataExtractionRules';

function introspectConfig(appVariant) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { env: { ...process.env, APP_VARIANT: appVariant, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );
  return JSON.parse(output.toString());
}

function getManifest(config) {
  return config._internal.modResults.android.manifest.manifest;
}

function readLibraryPermissions() {
  return Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .flatMap((filePath) => readFileSync(filePath, 'utf8').match(/android\.permission\.\w+/g) ?? []);
}

/** Applies the app's `tools:node="remove"` entries to every request, as the manifest merger does. */
function getMergedPermissions(config) {
  const entries = getManifest(config)['uses-permission'].map((element) => element.$);
  const permissions = new Set(readLibraryPermissions());
  for (const entry of entries) permissions.add(entry['android:name']);
  for (const entry of entries) {
    if (entry['tools:node'] === 'remove') permissions.delete(entry['android:name']);
  }
  return [...permissions].sort();
}

function readLibraryPrivacyReasons() {
  return Object.keys(dependencies)
    .flatMap((name) =>
      readdirSync(`node_modules/${name}`, { recursive: true })
        .filter((filePath) => filePath.endsWith('.xcprivacy'))
        .map((filePath) => readFileSync(`node_modules/${name}/${filePath}`, 'utf8')),
    )
    .flatMap((manifest) => manifest.match(/(?<=<string>)[0-9A-F]{4}\.\d/g) ?? []);
}

const releaseConfig = introspectConfig(undefined);

test('a release build can only read the network state', () => {
  expect(getMergedPermissions(releaseConfig)).toEqual(['android.permission.ACCESS_NETWORK_STATE']);
});

test('a development build adds network access under a separate application id', () => {
  const config = introspectConfig('development');

  expect(getMergedPermissions(config)).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.INTERNET',
  ]);
  expect(config.android.package).toBe(`${releaseConfig.android.package}.dev`);
});

test('Android backup is off and the manifest refers to the extraction rules', () => {
  expect(getManifest(releaseConfig).application[0].$).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
});

test('the plugin writes rules that exclude app files from backup and device transfer', async () => {
  const platformProjectRoot = mkdtempSync(path.join(tmpdir(), 'heartwood-'));
  const config = withDataExtractionRules({});

  await config.mods.android.dangerous({ ...config, modRequest: { platformProjectRoot } });

  const rulesPath = path.join(
    platformProjectRoot,
    'app/src/main/res/xml/data_extraction_rules.xml',
  );
  const [cloudRules, transferRules] = readFileSync(rulesPath, 'utf8').split('<device-transfer>');
  rmSync(platformProjectRoot, { recursive: true });
  expect(cloudRules).toContain('<exclude domain="file" path="." />');
  expect(transferRules).toContain('<exclude domain="file" path="." />');
});

test('the iOS privacy manifest declares no tracking and no collected data', () => {
  expect(releaseConfig.ios.privacyManifests).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
    NSPrivacyCollectedDataTypes: [],
  });
});

test('the iOS privacy manifest lists exactly the API reasons that the libraries declare', () => {
  const declaredReasons = releaseConfig.ios.privacyManifests.NSPrivacyAccessedAPITypes.flatMap(
    (entry) => entry.NSPrivacyAccessedAPITypeReasons,
  );

  expect(new Set(declaredReasons)).toEqual(new Set(readLibraryPrivacyReasons()));
});

test('the iOS app has the package version, portrait orientation and the system colour scheme', () => {
  expect(releaseConfig._internal.modResults.ios.infoPlist).toMatchObject({
    CFBundleDisplayName: 'Heartwood',
    CFBundleShortVersionString: version,
    UISupportedInterfaceOrientations: expect.not.arrayContaining([
      'UIInterfaceOrientationLandscapeLeft',
    ]),
    UIUserInterfaceStyle: 'Automatic',
  });
});

test('the splash screen has the background colours of the app', () => {
  const [, options] = releaseConfig.plugins.find(([name]) => name === 'expo-splash-screen');

  expect(options.backgroundColor).toBe(lightColors.background);
  expect(options.dark.backgroundColor).toBe(darkColors.background);
});
