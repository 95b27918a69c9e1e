/** Collects the licences of everything that ships into the file that the About screen shows. */
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import { groupBy, sortBy, uniq } from 'es-toolkit';
import * as z from 'zod';

import { PROJECT_DIRECTORY } from './paths';
import { readJsonFile } from './readJsonFile';

const OUTPUT_PATH = path.join(PROJECT_DIRECTORY, 'assets/generated/notices.json');
/** One text file per component that no npm package accounts for. */
const EXTRA_NOTICE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'assets/notices');

const LICENSE_FILE_PATTERN = /^(licen[cs]e|notice|copying|third.party.notices)/i;
// Expo and React Native list their build tools as dependencies. None of these reaches the phone.
const BUILD_TOOL_PATTERN =
  /babel-(preset|plugin)|^@babel\/(?!runtime)|^@types\/|metro(?!-runtime)|codegen|\bcli\b|config|hermes-compiler|gradle|^@expo\/(fingerprint|image-utils|plist|env)|^@testing-library\/|^yargs$/;

const manifestSchema = z.object({
  name: z.string(),
  license: z.string().optional(),
  dependencies: z.record(z.string(), z.string()).default({}),
});

interface Notice {
  name: string;
  text: string;
}

function readManifest(directory: string): z.infer<typeof manifestSchema> {
  return readJsonFile(path.join(directory, 'package.json'), manifestSchema);
}

function findPackageDirectory(name: string, parentDirectory: string): string {
  const searchPaths = createRequire(path.join(parentDirectory, 'package.json')).resolve.paths(
    `${name}/`,
  );
  const directory = searchPaths?.map((searchPath) => path.join(searchPath, name)).find(existsSync);
  if (!directory) {
    throw new Error(`${name}, a dependency of ${parentDirectory}, is not installed`);
  }
  return directory;
}

function listShippedPackageDirectories(): string[] {
  // A Set's iterator also visits the entries that are added during the loop.
  const directories = new Set([PROJECT_DIRECTORY]);
  for (const directory of directories) {
    for (const name of Object.keys(readManifest(directory).dependencies)) {
      if (!BUILD_TOOL_PATTERN.test(name)) {
        directories.add(findPackageDirectory(name, directory));
      }
    }
  }
  directories.delete(PROJECT_DIRECTORY);
  return [...directories];
}

function readPackageNotice(directory: string): Notice {
  const { name, license } = readManifest(directory);
  const texts = readdirSync(directory, { withFileTypes: true })
    .filter((entry) => entry.isFile() && LICENSE_FILE_PATTERN.test(entry.name))
    .map((entry) => readFileSync(path.join(directory, entry.name), 'utf8').trim());
  return { name, text: texts.join('\n\n') || `Licence: ${license ?? 'see the package'}` };
}

function readExtraNotice(fileName: string): Notice {
  const text = readFileSync(path.join(EXTRA_NOTICE_DIRECTORY, fileName), 'utf8').trim();
  return { name: path.basename(fileName, '.txt'), text };
}

const notices = sortBy(
  [
    ...listShippedPackageDirectories().map(readPackageNotice),
    ...readdirSync(EXTRA_NOTICE_DIRECTORY).map(readExtraNotice),
  ],
  ['name'],
);
const groups = Object.entries(groupBy(notices, (notice) => notice.text)).map(([text, group]) => ({
  names: uniq(group.map(({ name }) => name)),
  text,
}));
mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
writeFileSync(OUTPUT_PATH, JSON.stringify(groups));
