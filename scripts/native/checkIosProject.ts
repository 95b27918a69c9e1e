import assert from 'node:assert/strict';
import path from 'node:path';

import { readMatches } from './readMatches';

const PURPOSE_KEYS = [
  'NSCameraUsageDescription',
  'NSLocalNetworkUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
const DOCUMENT_TYPES = [
  'com.adobe.pdf',
  'public.image',
  'org.openxmlformats.wordprocessingml.document',
  'org.openxmlformats.spreadsheetml.sheet',
  'org.openxmlformats.presentationml.presentation',
];
const KEY_PATTERN = /<key>(.+?)<\/key>/g;

/** Asserts the purpose texts, entitlements, document types and privacy manifest of ios/. */
export async function checkIosProject(projectDirectory: string): Promise<void> {
  const appDirectory = path.join(projectDirectory, 'ios/Ownleaf');
  const infoPath = path.join(appDirectory, 'Info.plist');
  const spanishPath = path.join(appDirectory, 'Supporting/es.lproj/InfoPlist.strings');
  const entitlementsPath = path.join(appDirectory, 'Ownleaf.entitlements');
  const privacyPath = path.join(appDirectory, 'PrivacyInfo.xcprivacy');

  const privilegeKeys = (await readMatches(infoPath, KEY_PATTERN)).filter((key) =>
    /UsageDescription$|^NSAllows|^UIBackgroundModes$|^UIFileSharingEnabled$/.test(key),
  );
  assert.deepEqual(privilegeKeys, ['NSAllowsLocalNetworking', ...PURPOSE_KEYS]);
  // The default text of a library starts with "Allow".
  assert.deepEqual(
    await readMatches(infoPath, /<key>(\w+UsageDescription)<\/key>\s*<string>Ownleaf /g),
    PURPOSE_KEYS,
  );
  assert.deepEqual(await readMatches(spanishPath, /^(\w+) = "Ownleaf /gm), PURPOSE_KEYS);
  assert.deepEqual(
    await readMatches(infoPath, /<string>((?:com|org|public)\..+?)</g),
    DOCUMENT_TYPES,
  );
  assert.deepEqual(await readMatches(entitlementsPath, KEY_PATTERN), [
    'com.apple.security.application-groups',
  ]);

  assert.deepEqual(await readMatches(privacyPath, /NSPrivacyAccessedAPICategory(\w+)/g), [
    'DiskSpace',
    'FileTimestamp',
    'SystemBootTime',
    'UserDefaults',
  ]);
  assert.deepEqual(await readMatches(privacyPath, /<key>(\w+)<\/key>\s*<(?:false|array)\/>/g), [
    'NSPrivacyCollectedDataTypes',
    'NSPrivacyTracking',
    'NSPrivacyTrackingDomains',
  ]);
  console.log(`ios: purpose texts for ${PURPOSE_KEYS.join(', ')}`);
}
