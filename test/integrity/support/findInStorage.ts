import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { TestDevice } from './TestDevice';

/** Returns the files, keys and database files whose name or raw bytes match `pattern`. */
export function findInStorage({ database, services }: TestDevice, pattern: RegExp): string[] {
  const { fileStore, keyValueStore } = services;
  const contentsByName = new Map<string, string | Buffer>(keyValueStore.valuesByKey);
  for (const uri of fileStore.listUris()) {
    contentsByName.set(uri, fileStore.readBytes(uri));
  }
  if (database.memory) {
    contentsByName.set('database', database.serialize());
  } else {
    const directory = path.dirname(database.name);
    for (const fileName of readdirSync(directory)) {
      contentsByName.set(fileName, readFileSync(path.join(directory, fileName)));
    }
  }
  return [...contentsByName]
    .filter(([name, content]) => pattern.test(`${name} ${content.toString('latin1')}`))
    .map(([name]) => name);
}
