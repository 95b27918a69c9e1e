/** Returns text that scripts/buildEngine.ts put in the page. */
export function readDataBlock(
  id: 'workerSource' | 'taskWorkerSource' | 'pageThreadSource' | 'pdfiumGzipBase64',
): string {
  const element = document.getElementById(id);
  if (!element) {
    throw new Error(`the page has no element with id "${id}"`);
  }
  return element.textContent;
}
