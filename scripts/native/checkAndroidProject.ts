import assert from 'node:assert/strict';
import path from 'node:path';

import { difference, uniq } from 'es-toolkit';
import { AndroidConfig } from 'expo/config-plugins';

import { listLibraryManifests } from './listLibraryManifests';
import { readMatches } from './readMatches';

const PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.CAMERA',
  'android.permission.INTERNET',
  'android.permission.VIBRATE',
];

const { getMainActivityOrThrow, getMainApplicationOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest;

/** Asserts the permissions, intent filters, backup rules and storage limit of android/. */
export async function checkAndroidProject(projectDirectory: string): Promise<void> {
  const sourceDirectory = path.join(projectDirectory, 'android/app/src/main');
  const manifestPath = path.join(sourceDirectory, 'AndroidManifest.xml');
  const libraryManifestPaths = listLibraryManifests();
  assert.deepEqual(await mergePermissions([manifestPath, ...libraryManifestPaths]), PERMISSIONS);

  const manifest = await readAndroidManifestAsync(manifestPath);
  const pdfActions = (getMainActivityOrThrow(manifest)['intent-filter'] ?? [])
    .filter(({ data = [] }) => data.some(({ $ }) => $['android:mimeType'] === 'application/pdf'))
    .flatMap(({ action = [] }) => action.map(({ $ }) => $['android:name']));
  assert.deepEqual(pdfActions, [
    'android.intent.action.VIEW',
    'android.intent.action.SEND',
    'android.intent.action.SEND_MULTIPLE',
  ]);

  const application = getMainApplicationOrThrow(manifest).$;
  assert.equal(application['android:dataExtractionRules'], '@xml/data_extraction_rules');
  assert.equal(application['android:fullBackupContent'], '@xml/backup_rules');
  const rulesPath = path.join(sourceDirectory, 'res/xml/data_extraction_rules.xml');
  assert.deepEqual(await readMatches(rulesPath, /<([\w-]+)>.*<include /g), ['device-transfer']);

  const propertiesPath = path.join(projectDirectory, 'android/gradle.properties');
  assert.deepEqual(await readMatches(propertiesPath, /AsyncStorage_db_size_in_MB=(\d+)/g), ['200']);
  console.log(
    `android: ${PERMISSIONS.join(', ')} from ${libraryManifestPaths.length + 1} manifests`,
  );
}

/** Returns what Gradle's manifest merger keeps: every permission that no manifest removes. */
async function mergePermissions(manifestPaths: string[]): Promise<string[]> {
  const manifests = await Promise.all(manifestPaths.map(readAndroidManifestAsync));
  const permissions = manifests
    .flatMap(({ manifest }) => [
      manifest['uses-permission'] ?? [],
      manifest['uses-permission-sdk-23'] ?? [],
    ])
    .flat()
    .map(({ $ }) => ({ name: $['android:name'], isRemoved: $['tools:node'] === 'remove' }));
  const removedNames = permissions.filter(({ isRemoved }) => isRemoved).map(({ name }) => name);
  return difference(uniq(permissions.map(({ name }) => name)), removedNames).sort();
}
