import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { uniq } from 'es-toolkit';
import * as z from 'zod';

import { PROJECT_DIRECTORY } from '../paths';

const projectSchema = z.object({ sourceDir: z.string() });
const expoModulesSchema = z.object({
  modules: z.array(z.object({ projects: z.array(projectSchema).default([]) })),
});
const reactNativeConfigSchema = z.object({
  dependencies: z.record(z.string(), z.object({ platforms: z.object({ android: projectSchema }) })),
});

/** Returns the manifests of the autolinked Android libraries. Those of Maven artifacts need Gradle. */
export function listLibraryManifests(): string[] {
  const { modules } = expoModulesSchema.parse(runAutolinking('resolve'));
  const { dependencies } = reactNativeConfigSchema.parse(runAutolinking('react-native-config'));
  const projects = [
    ...modules.flatMap((expoModule) => expoModule.projects),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ];
  return uniq(projects.map(({ sourceDir }) => sourceDir))
    .map((sourceDirectory) => path.join(sourceDirectory, 'src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath));
}

function runAutolinking(command: string): unknown {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/autolinking'), command, '--platform', 'android', '--json'],
    { cwd: PROJECT_DIRECTORY, encoding: 'utf8' },
  );
  return JSON.parse(output);
}
