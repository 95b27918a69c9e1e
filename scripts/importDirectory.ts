import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { PROJECT_DIRECTORY } from './paths';

/** Imports every module directly in a directory of the project, keyed by its base name. */
export async function importDirectory<Module>(relativePath: string): Promise<Map<string, Module>> {
  const directory = path.join(PROJECT_DIRECTORY, relativePath);
  const fileNames = (await readdir(directory)).filter((fileName) => /^\w+\.ts$/.test(fileName));
  return new Map(
    fileNames.map((fileName) => [
      path.basename(fileName, '.ts'),
      require(path.join(directory, fileName)),
    ]),
  );
}
