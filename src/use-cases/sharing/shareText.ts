import type { DocumentRuntime } from '../Runtime';
import { shareCopy } from './shareCopy';

/** Shares `text` as a file named `fileName`. */
export function shareText(
  runtime: DocumentRuntime,
  fileName: string,
  text: string,
  { isConfidential = false } = {},
): Promise<void> {
  return shareCopy(runtime, { fileName, isConfidential }, (uri) =>
    runtime.services.fileStore.writeText(uri, text),
  );
}
