/** Behaves as expo-file-system/legacy does: nothing creates a missing parent directory. */
import path from 'node:path';

export const documentDirectory = 'file:///data/';
export const cacheDirectory = 'file:///cache/';

const directoryPaths = new Set(['/data', '/cache']);
const bytesByPath = new Map();

const toPath = (uri) => path.resolve(decodeURIComponent(new URL(uri).pathname));

function readBytes(uri) {
  if (!bytesByPath.has(toPath(uri))) {
    throw new Error(`File ${uri} does not exist`);
  }
  return bytesByPath.get(toPath(uri));
}

function writeBytes(uri, bytes) {
  if (!directoryPaths.has(path.dirname(toPath(uri)))) {
    throw new Error(`The directory of ${uri} does not exist`);
  }
  bytesByPath.set(toPath(uri), bytes);
}

export async function getInfoAsync(uri) {
  const isDirectory = directoryPaths.has(toPath(uri));
  const size = bytesByPath.get(toPath(uri))?.length;
  return { exists: isDirectory || size !== undefined, isDirectory, size };
}

export async function makeDirectoryAsync(uri) {
  for (let directory = toPath(uri); directory !== '/'; directory = path.dirname(directory)) {
    directoryPaths.add(directory);
  }
}

export async function readDirectoryAsync(uri) {
  if (!directoryPaths.has(toPath(uri))) {
    throw new Error(`Directory ${uri} could not be read`);
  }
  return [...directoryPaths, ...bytesByPath.keys()]
    .filter((entryPath) => path.dirname(entryPath) === toPath(uri))
    .map((entryPath) => path.basename(entryPath));
}

export async function readAsStringAsync(uri, { encoding, position, length } = {}) {
  // Android reads the whole file unless both numbers are given.
  const isRange = position !== undefined && length !== undefined;
  const bytes = isRange ? readBytes(uri).subarray(position, position + length) : readBytes(uri);
  return bytes.toString(encoding);
}

export async function writeAsStringAsync(uri, text, { encoding, append } = {}) {
  const existingBytes = (append && bytesByPath.get(toPath(uri))) || Buffer.alloc(0);
  writeBytes(uri, Buffer.concat([existingBytes, Buffer.from(text, encoding)]));
}

export async function copyAsync({ from, to }) {
  writeBytes(to, readBytes(from));
}

export async function moveAsync({ from, to }) {
  await copyAsync({ from, to });
  bytesByPath.delete(toPath(from));
}

export async function deleteAsync(uri, { idempotent } = {}) {
  if (!idempotent && !(await getInfoAsync(uri)).exists) {
    throw new Error(`File ${uri} could not be deleted`);
  }
  for (const entries of [directoryPaths, bytesByPath]) {
    for (const entryPath of entries.keys()) {
      if (`${entryPath}/`.startsWith(`${toPath(uri)}/`)) {
        entries.delete(entryPath);
      }
    }
  }
}
