import type { DocumentRuntime } from '../Runtime';
import { shareCopy } from './shareCopy';

/** Shares `text` as a file named `fileName`. */
export function shareText(runtime: DocumentRuntime, fileName: string, text: string): Promise<void> {
  return shareCopy(runtime, fileName, (uri) => runtime.services.fileStore.writeText(uri, text));
}
