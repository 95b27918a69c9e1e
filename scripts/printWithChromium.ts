import type { Browser } from '@playwright/test';
import { Mutex } from 'async-mutex';
import { memoize } from 'es-toolkit';

import { POINTS_PER_INCH } from '../src/core/geometry/lengthUnits';
import type { HtmlPrintJob } from '../src/core/ports/Printer';

const printQueue = new Mutex();

// One page serves all jobs, as one renderer process serves all of an Android app's WebViews.
const openPrintPage = memoize((browser: Browser) =>
  browser.newPage({ javaScriptEnabled: false, offline: true }),
);

function toInches(lengthPt: number): string {
  return `${Math.round(lengthPt) / POINTS_PER_INCH}in`;
}

/** Prints HTML as Android does, with scripts disabled and in whole points. It has no network. */
export function printWithChromium(browser: Browser, job: HtmlPrintJob): Promise<Buffer> {
  return printQueue.runExclusive(async () => {
    const page = await openPrintPage(browser);
    await page.setContent(job.html);
    const margin = toInches(job.marginPt);
    return page.pdf({
      width: toInches(job.widthPt),
      height: toInches(job.heightPt),
      margin: { top: margin, right: margin, bottom: margin, left: margin },
    });
  });
}
