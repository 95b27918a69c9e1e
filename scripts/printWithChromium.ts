import type { Browser } from '@playwright/test';

import type { HtmlPrintJob } from '../src/core/ports/Printer';

const POINTS_PER_INCH = 72;

function toInches(lengthPt: number): string {
  return `${Math.round(lengthPt) / POINTS_PER_INCH}in`;
}

/** Prints HTML as Android does, with scripts disabled and in whole points. It has no network. */
export async function printWithChromium(browser: Browser, job: HtmlPrintJob): Promise<Buffer> {
  const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
  try {
    await page.setContent(job.html);
    const margin = toInches(job.marginPt);
    return await page.pdf({
      width: toInches(job.widthPt),
      height: toInches(job.heightPt),
      margin: { top: margin, right: margin, bottom: margin, left: margin },
    });
  } finally {
    await page.close();
  }
}
