import { copyFile, symlink } from 'node:fs/promises';
import path from 'node:path';

import { PROJECT_DIRECTORY } from '../paths';
import { runExpo } from './runExpo';

/** Generates ios/ and android/ in `outputDirectory`, from the template in the expo package. */
export async function prebuildProjects(outputDirectory: string): Promise<void> {
  // Prebuild may edit these two.
  for (const name of ['app.json', 'package.json']) {
    await copyFile(path.join(PROJECT_DIRECTORY, name), path.join(outputDirectory, name));
  }
  for (const name of ['assets', 'modules', 'node_modules', 'plugins']) {
    await symlink(path.join(PROJECT_DIRECTORY, name), path.join(outputDirectory, name));
  }
  runExpo(['prebuild', '--no-install'], outputDirectory);
}
