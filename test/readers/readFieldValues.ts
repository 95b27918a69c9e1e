import type { TestFile } from '../engine/EngineHarness';
import { readPages } from './pdfjs';

/** Returns the value of each field by its name, as pdf.js reads it. */
export async function readFieldValues(file: TestFile): Promise<Record<string, unknown>> {
  const pages = await readPages(file);
  const annotations = await Promise.all(pages.map((page) => page.getAnnotations()));
  const widgets = annotations.flat().filter(({ subtype }) => subtype === 'Widget');
  return Object.fromEntries(widgets.map(({ fieldName, fieldValue }) => [fieldName, fieldValue]));
}
