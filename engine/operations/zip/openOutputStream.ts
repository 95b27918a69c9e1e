import type { OperationContext } from '../../runtime/OperationContext';

/** Adds an output file and returns the stream that fills it. `onWrite` receives each byte count. */
export async function openOutputStream(
  context: OperationContext,
  fileName: string,
  onWrite: (byteCount: number) => void,
): Promise<WritableStream<Uint8Array>> {
  await context.writeFile(fileName, new Uint8Array());
  return new WritableStream({
    async write(bytes) {
      await context.appendToLastFile(bytes);
      onWrite(bytes.length);
    },
  });
}

/** Returns a function that adds a byte count to the progress toward `totalBytes`. */
export function createByteProgress(
  context: OperationContext,
  totalBytes: number,
): (byteCount: number) => void {
  let processedBytes = 0;
  return (byteCount) => {
    processedBytes += byteCount;
    context.reportProgress(Math.min(1, processedBytes / Math.max(1, totalBytes)));
  };
}
