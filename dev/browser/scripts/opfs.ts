/** The URL path below which the origin-private file system is served. */
export const FILE_URI_PREFIX = '/files/';

function splitPath(uri: string): string[] {
  return new URL(uri).pathname.split('/').filter(Boolean).map(decodeURIComponent);
}

async function walkDirectories(
  names: string[],
  create: boolean,
): Promise<FileSystemDirectoryHandle> {
  let directory = await navigator.storage.getDirectory();
  for (const name of names) {
    directory = await directory.getDirectoryHandle(name, { create });
  }
  return directory;
}

export function openDirectory(uri: string): Promise<FileSystemDirectoryHandle> {
  return walkDirectories(splitPath(uri), false);
}

export async function openParent(
  uri: string,
  create = false,
): Promise<{ parent: FileSystemDirectoryHandle; name: string }> {
  const names = splitPath(uri);
  return {
    parent: await walkDirectories(names.slice(0, -1), create),
    name: names[names.length - 1],
  };
}

export async function openFileHandle(uri: string, create = false): Promise<FileSystemFileHandle> {
  const { parent, name } = await openParent(uri, create);
  return parent.getFileHandle(name, { create });
}

export async function readFile(uri: string): Promise<File> {
  return (await openFileHandle(uri)).getFile();
}

/** Resolves with null where `promise` fails because the entry is missing or of the other kind. */
export function ignoreMissingEntry<Value>(promise: Promise<Value>): Promise<Value | null> {
  return promise.catch((error: DOMException) => {
    if (error.name === 'NotFoundError' || error.name === 'TypeMismatchError') {
      return null;
    }
    throw error;
  });
}
