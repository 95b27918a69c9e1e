import { readdirSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY } from './paths';

/** Returns a loader for each module directly in a directory of the project, by its base name. */
export function listModules<Module>(relativePath: string): Map<string, () => Module> {
  const directory = path.join(PROJECT_DIRECTORY, relativePath);
  const fileNames = readdirSync(directory).filter((fileName) => /^\w+\.ts$/.test(fileName));
  return new Map(
    fileNames.map((fileName) => [
      path.basename(fileName, '.ts'),
      () => require(path.join(directory, fileName)),
    ]),
  );
}
