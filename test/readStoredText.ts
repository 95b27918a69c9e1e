import type { FakeServices } from './fakes/createFakeServices';

/** Returns the content of the key-value store, the persistent database and all files. */
export async function readStoredText(services: FakeServices): Promise<string> {
  const { fileStore, keyValueStore, sqlExecutors } = services;
  const contents = [
    ...[...keyValueStore.valuesByKey].flat(),
    ...fileStore.listUris().map((uri) => fileStore.readBytes(uri).toString()),
  ];
  const tables = await sqlExecutors.persistent(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
    [],
  );
  for (const [tableName] of tables) {
    const rows = await sqlExecutors.persistent(`SELECT * FROM ${tableName}`, []);
    contents.push(rows.join('\n'));
  }
  return contents.join('\n');
}
