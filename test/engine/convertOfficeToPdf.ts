import type { Browser } from '@playwright/test';
import type { z } from 'zod';

import { printWithChromium } from '../../scripts/printWithChromium';
import { splitFileName } from '../../src/core/files/fileNames';
import {
  convertOfficeDocument,
  type OfficeResult,
} from '../../src/core/operations/convertOfficeDocument';
import { mergeDocuments } from '../../src/core/operations/mergeDocuments';
import type { EngineHarness, HarnessResponse, TestFile } from './EngineHarness';

/**
 * Renders, prints and merges as the Office tool does, with Chromium as the printer. The first
 * output file is the PDF and the others are the HTML. `durationMs` includes printing.
 */
export async function convertOfficeToPdf(
  { engine, browser }: { engine: EngineHarness; browser: Browser },
  file: TestFile,
  options: z.input<typeof convertOfficeDocument.optionsSchema> = {},
): Promise<HarnessResponse<OfficeResult>> {
  const response = await engine.run(convertOfficeDocument, [file], options);
  const printStartMs = performance.now();
  const name = `${splitFileName(file.name).stem}.pdf`;
  const parts = [];
  for (const [index, { widthPt, heightPt }] of response.result.printJobs.entries()) {
    const html = new TextDecoder().decode(response.outputFiles[index].bytes);
    parts.push({
      name,
      bytes: await printWithChromium(browser, { html, widthPt, heightPt, marginPt: 0 }),
    });
  }
  const [{ bytes }] =
    parts.length > 1 ? (await engine.run(mergeDocuments, parts, {})).outputFiles : parts;
  return {
    ...response,
    outputFiles: [{ name, bytes }, ...response.outputFiles],
    durationMs: response.durationMs + performance.now() - printStartMs,
  };
}
