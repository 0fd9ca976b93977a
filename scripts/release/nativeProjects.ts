import assert from 'node:assert/strict';
import { cp, readFile, symlink } from 'node:fs/promises';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { ROOT_DIRECTORY } from '../lib/paths';
import { waitForSuccess, type Environment } from '../lib/processes';
import { startExpo } from '../lib/servers';

const PREBUILD_INPUTS = ['package.json', 'app.config.ts', 'assets'];

const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.INTERNET',
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.VIBRATE',
];

const EXPECTED_IOS_USAGE_KEYS = [
  'NSCalendarsUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

async function checkAndroidManifest(projectDirectory: string): Promise<void> {
  const manifestPath = await AndroidConfig.Paths.getAndroidManifestAsync(projectDirectory);
  const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  const permissions = (manifest.manifest['uses-permission'] ?? [])
    .filter((permission) => permission.$['tools:node'] !== 'remove')
    .map((permission) => permission.$['android:name']);
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);

  assert.deepEqual(permissions.sort(), EXPECTED_ANDROID_PERMISSIONS);
  assert.equal(application.$['android:allowBackup'], 'false');
  assert.equal(application.$['android:usesCleartextTraffic'], 'false');
}

async function checkInfoPlist(projectDirectory: string): Promise<void> {
  const infoPlist = await readFile(path.join(projectDirectory, 'ios/Ringsum/Info.plist'), 'utf8');

  assert.deepEqual(infoPlist.match(/NS\w+UsageDescription/g)?.sort(), EXPECTED_IOS_USAGE_KEYS);
  assert.doesNotMatch(infoPlist, /<key>NSAllows\w+<\/key>\s*<true\/>/);
  assert.doesNotMatch(infoPlist, /UIBackgroundModes/);
}

/** Runs `expo prebuild` in `projectDirectory`, and asserts the permissions that it declares. */
export async function checkNativeProjects(
  projectDirectory: string,
  env: Environment,
): Promise<void> {
  for (const name of PREBUILD_INPUTS) {
    const destinationPath = path.join(projectDirectory, name);
    await cp(path.join(ROOT_DIRECTORY, name), destinationPath, { recursive: true });
  }
  await symlink(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  await waitForSuccess(startExpo(['prebuild', '--no-install'], { cwd: projectDirectory, env }));

  await checkAndroidManifest(projectDirectory);
  await checkInfoPlist(projectDirectory);
  console.log('The native projects declare only the expected permissions.');
}
