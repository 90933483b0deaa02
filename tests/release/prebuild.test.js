import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { readFile, symlink } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { before, describe, test } from 'node:test';
import { promisify } from 'node:util';
import plist from '@expo/plist';
import configPlugins from 'expo/config-plugins.js';
import { globSync } from 'tinyglobby';

import { EXPO_ENVIRONMENT } from '../../dev/scripts/expoEnvironment.mjs';
import { createTemporaryCopy, removeTemporaryCopy } from './temporaryCopy.js';

const { readXMLAsync } = configPlugins.XML;

const RELEASE_VARIABLES = {
  EAS_BUILD_PROFILE: 'production',
  EXPO_PUBLIC_FIREBASE_API_KEY: 'api-key',
  EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN: 'auth.example.com',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project-id',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app-id',
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: 'ios-client',
  EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID: 'android-client',
};
const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE', // NetInfo
  'ACCESS_WIFI_STATE', // NetInfo
  'CAMERA',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS', // expo-audio's audio mode
  'READ_EXTERNAL_STORAGE', // the photo library, up to Android 12
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE', // the photo library, up to Android 12
].map((name) => `android.permission.${name}`);
const EXPECTED_IOS_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
const LIBRARY_MANIFEST_PATTERN =
  'node_modules/{*,@*/*}/{android,ReactAndroid}/src/{main,release}/AndroidManifest*.xml';

async function runPrebuild(variables) {
  const directory = await createTemporaryCopy(['app.config.js', 'package.json', 'src']);
  const readManifest = async (sourceSet) => {
    const path = join(directory, 'android/app/src', sourceSet, 'AndroidManifest.xml');
    return (await readXMLAsync({ path })).manifest;
  };
  const readIosFile = (path) => readFile(join(directory, 'ios', path), 'utf8');
  try {
    await symlink(resolve('node_modules'), join(directory, 'node_modules'));
    await promisify(execFile)(resolve('node_modules/.bin/expo'), ['prebuild', '--no-install'], {
      cwd: directory,
      env: { ...process.env, ...EXPO_ENVIRONMENT, CI: '1', ...variables },
    });
    return {
      mainManifest: await readManifest('main'),
      debugManifest: await readManifest('debug'),
      infoPlist: plist.default.parse(await readIosFile('app/Info.plist')),
      xcodeProject: await readIosFile('app.xcodeproj/project.pbxproj'),
    };
  } finally {
    await removeTemporaryCopy(directory);
  }
}

/** Applies the manifest merger's rule: every declared permission that is not marked as removed. */
async function getMergedPermissions(mainManifest) {
  const libraryDocuments = await Promise.all(
    globSync(LIBRARY_MANIFEST_PATTERN).map((path) => readXMLAsync({ path })),
  );
  const declarations = [mainManifest, ...libraryDocuments.map(({ manifest }) => manifest)]
    .flatMap((manifest) => manifest['uses-permission'] ?? [])
    .map(({ $ }) => ({ name: $['android:name'], isRemoved: $['tools:node'] === 'remove' }));
  const names = new Set(declarations.map(({ name }) => name));
  for (const { name, isRemoved } of declarations) {
    if (isRemoved) names.delete(name);
  }
  return [...names].sort();
}

describe('the production profile', () => {
  let project;
  before(async () => {
    project = await runPrebuild(RELEASE_VARIABLES);
  });

  test('requests only the expected Android permissions, libraries included', async () => {
    const permissions = await getMergedPermissions(project.mainManifest);

    assert.deepEqual(permissions, EXPECTED_ANDROID_PERMISSIONS);
  });

  test('requests only the expected iOS permissions', () => {
    const usageKeys = Object.keys(project.infoPlist).filter((key) => /UsageDescription$/.test(key));

    assert.deepEqual(
      usageKeys.sort(),
      [...EXPECTED_IOS_USAGE_KEYS, 'NSLocalNetworkUsageDescription'].sort(),
    );
    assert.equal(project.infoPlist.UIBackgroundModes, undefined);
  });

  test('has the build phase that removes the local network permission', () => {
    assert.match(project.xcodeProject, /Strip Local Network Keys for Release/);
    // The build phase removes only the launcher's own description.
    assert.match(project.infoPlist.NSLocalNetworkUsageDescription, /Expo Dev Launcher/);
  });

  test('describes each iOS permission in Traditional Chinese', () => {
    assert.equal(project.infoPlist.CFBundleDevelopmentRegion, 'zh-Hant');
    for (const key of EXPECTED_IOS_USAGE_KEYS) {
      assert.match(project.infoPlist[key], /^尬陀[^A-Za-z]+。$/, key);
    }
  });

  test('registers the application id as the scheme of the Google redirect', () => {
    const androidSchemes = project.mainManifest.application[0].activity
      .flatMap((activity) => activity['intent-filter'] ?? [])
      .flatMap((filter) => filter.data ?? [])
      .map(({ $ }) => $['android:scheme']);
    const iosSchemes = project.infoPlist.CFBundleURLTypes.flatMap(
      (urlType) => urlType.CFBundleURLSchemes,
    );

    assert.ok(androidSchemes.includes('tw.gatuo.app'), `androidSchemes=${androidSchemes}`);
    assert.ok(iosSchemes.includes('tw.gatuo.app'), `iosSchemes=${iosSchemes}`);
  });

  test('allows no cleartext HTTP', () => {
    assert.equal(project.mainManifest.application[0].$['android:usesCleartextTraffic'], undefined);
    assert.deepEqual(
      { ...project.infoPlist.NSAppTransportSecurity },
      { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: false },
    );
  });
});

test('the development profile allows cleartext HTTP to the emulators', async () => {
  const { debugManifest, infoPlist } = await runPrebuild({ EAS_BUILD_PROFILE: 'development' });

  assert.equal(debugManifest.application[0].$['android:usesCleartextTraffic'], 'true');
  assert.equal(infoPlist.NSAppTransportSecurity.NSAllowsLocalNetworking, true);
});

for (const profile of ['preview', 'production']) {
  test(`the ${profile} profile fails on a missing variable and names it`, async () => {
    await assert.rejects(
      runPrebuild({
        ...RELEASE_VARIABLES,
        EAS_BUILD_PROFILE: profile,
        EXPO_PUBLIC_FIREBASE_APP_ID: '',
      }),
      { stderr: /EXPO_PUBLIC_FIREBASE_APP_ID is a required field/ },
    );
  });
}
