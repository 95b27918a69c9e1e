import type { OfficeResult } from '../../src/core/operations/convertOfficeDocument';
import { readPages, readPageTexts } from '../readers/pdfjs';
import { convertOfficeToPdf } from './convertOfficeToPdf';
import type { TestFile } from './EngineHarness';
import { test as engineTest } from './engineTest';

export { expect } from '@playwright/test';

/** In points from the top left corner of the page. */
interface TextBox {
  left: number;
  right: number;
  baseline: number;
  fontSize: number;
}

interface Conversion extends OfficeResult {
  pdf: TestFile;
  html: string;
  pageTexts: string[];
}

export async function findTextBox(pdf: TestFile, text: string): Promise<TextBox> {
  for (const page of await readPages(pdf)) {
    for (const item of (await page.getTextContent()).items) {
      if ('str' in item && item.str.includes(text)) {
        const [left, bottom]: number[] = item.transform.slice(4);
        return {
          left,
          right: left + item.width,
          baseline: page.view[3] - bottom,
          fontSize: item.height,
        };
      }
    }
  }
  throw new Error(`no text item contains "${text}"`);
}

/** Adds the `convertFile` fixture, which returns the printed PDF and its text. */
export const test = engineTest.extend<{ convertFile: (file: TestFile) => Promise<Conversion> }>({
  convertFile: ({ engine, browser }, provide) =>
    provide(async (file) => {
      const { result, outputFiles } = await convertOfficeToPdf({ engine, browser }, file);
      const [pdf, htmlFile] = outputFiles;
      return {
        ...result,
        pdf,
        html: new TextDecoder().decode(htmlFile.bytes),
        pageTexts: await readPageTexts(pdf),
      };
    }),
});
