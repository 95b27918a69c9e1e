import { isIncomingFileUrl } from '../src/core/files/incomingUrls';

/** `IncomingFileHandler` receives the files. A running app stays on its screen meanwhile. */
export function redirectSystemPath({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | null {
  if (!isIncomingFileUrl(path)) {
    return path;
  }
  return initial ? '/' : null;
}
