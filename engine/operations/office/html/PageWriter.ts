import { clamp, escape } from 'es-toolkit';

import { splitFileName } from '../../../../src/core/files/fileNames';
import type { Size } from '../../../../src/core/geometry/shapes';
import type {
  OfficeOptions,
  OfficeResult,
} from '../../../../src/core/operations/convertOfficeDocument';
import { assertPageCountWithinLimit } from '../../../pdf/fileChecks';
import type { OperationContext } from '../../../runtime/OperationContext';
import { PX_PER_POINT } from '../package/units';
import { createElement, toSizeStyle } from './elements';
import { frameOmissions } from './omissions';
import { PrintJob } from './PrintJob';
import { sanitizePage } from './sanitizePage';
import { createSubstituteFontCss, findUsedFaces } from './substituteFonts';

const CONTENT_SECURITY_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; img-src data:; font-src data:; base-uri 'none'";
// Size containment keeps the printer from breaking inside a page. Ligatures would be searchable
// only in readers that honour /ActualText.
const BASE_CSS = `
html{-webkit-print-color-adjust:exact;print-color-adjust:exact;-webkit-text-size-adjust:none}
body{margin:0;font-family:Arial,sans-serif;font-variant-ligatures:no-common-ligatures;text-rendering:geometricPrecision}
a{color:inherit;text-decoration:none}
.page{position:relative;overflow:hidden;contain:strict;break-inside:avoid}
.page+.page{break-before:page}`;
// These bound the memory of the WebView that prints, and of the string that the app passes to it.
const MAX_JOB_HTML_LENGTH = 12_000_000;
const MAX_JOB_PAGE_COUNT = 500;
// ISO 32000-1, annex C.
const MIN_PAGE_SIDE_PT = 3;
const MAX_PAGE_SIDE_PT = 14_400;

/** Android's print API takes whole points. */
function toPageSidePt(lengthPx: number): number {
  return clamp(Math.round(lengthPx / PX_PER_POINT), MIN_PAGE_SIDE_PT, MAX_PAGE_SIDE_PT);
}

/** Collects rendered pages into static HTML files that can load nothing remote. */
export class PageWriter {
  private readonly context: OperationContext;
  private readonly options: OfficeOptions;
  private readonly styleElement = createElement('style', {}, [BASE_CSS]);
  // Its content has computed styles, and is never laid out.
  private readonly hiddenRoot = createElement('div', { display: 'none' });
  private readonly result: OfficeResult = { printJobs: [], omissions: [] };
  private printJob: PrintJob | undefined;
  private pageCount = 0;

  constructor(context: OperationContext, options: OfficeOptions, layoutRoot: HTMLElement) {
    this.context = context;
    this.options = options;
    layoutRoot.append(this.styleElement, this.hiddenRoot);
  }

  /** Adds rules that apply both while content is measured and when it is printed. */
  addCss(css: string): void {
    this.styleElement.append(css);
  }

  assertPageCountWithinLimit(pageCount: number): void {
    assertPageCountWithinLimit(this.context.getInputFile(), pageCount);
  }

  async writePage(content: HTMLElement, sizePx: Size): Promise<void> {
    this.assertPageCountWithinLimit(this.pageCount + 1);
    const widthPt = toPageSidePt(sizePx.width);
    const heightPt = toPageSidePt(sizePx.height);
    // A page that is exactly as tall as the paper spills onto a blank one after rounding.
    const pageSize = {
      width: Math.floor(widthPt * PX_PER_POINT),
      height: Math.floor(heightPt * PX_PER_POINT) - 1,
    };
    const page = createElement('div', toSizeStyle(pageSize), [content]);
    page.className = 'page';
    for (const kind of frameOmissions(page, this.options.omissionLabels)) {
      this.result.omissions.push({ kind, pageIndex: this.pageCount });
    }
    sanitizePage(page);

    if (this.printJob?.widthPt !== widthPt || this.printJob.heightPt !== heightPt) {
      await this.flushPrintJob();
    }
    this.printJob ??= new PrintJob(widthPt, heightPt);
    this.hiddenRoot.replaceChildren(page);
    for (const face of findUsedFaces(page)) {
      this.printJob.faces.add(face);
    }
    await this.printJob.addPage(page);
    this.pageCount += 1;
    const { pageCount, pagesHtml, picturesCss } = this.printJob;
    if (
      pageCount >= MAX_JOB_PAGE_COUNT ||
      pagesHtml.length + picturesCss.length >= MAX_JOB_HTML_LENGTH
    ) {
      await this.flushPrintJob();
    }
  }

  async close(): Promise<OfficeResult> {
    await this.flushPrintJob();
    return this.result;
  }

  private async flushPrintJob(): Promise<void> {
    if (!this.printJob) {
      return;
    }
    const { widthPt, heightPt, pageCount, pagesHtml, picturesCss, faces } = this.printJob;
    this.printJob = undefined;
    // A font name in a rule must not be able to close the style element.
    const css = this.styleElement.textContent.replaceAll('<', '\\3c ');
    const fontCss = await createSubstituteFontCss(faces, this.context);
    const title = splitFileName(this.context.getInputFile().name).stem;
    const html = `<!doctype html><html><head><meta charset="utf-8"><title>${escape(title)}</title>
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<style>${fontCss}${picturesCss}${css}</style></head><body>${pagesHtml}</body></html>`;
    const jobNumber = this.result.printJobs.push({ widthPt, heightPt, pageCount });
    await this.context.writeFile(`pages-${jobNumber}.html`, new TextEncoder().encode(html));
  }
}
