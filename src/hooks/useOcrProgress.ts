import { useObservable } from './useObservable';
import { useRuntime } from './useRuntime';

/** Returns the finished fraction of a document's background OCR, or undefined unless it runs. */
export function useOcrProgress(documentId: string): number | undefined {
  const progress = useObservable(useRuntime().ocrQueue.progress);
  return progress?.documentId === documentId ? progress.fraction : undefined;
}
