/** Reads, with pdf.js, what has to follow pages through merging, splitting and organizing. */
import type { PDFDocumentProxy } from 'pdfjs-dist';

import type { TestFile } from '../engine/EngineHarness';
import { openWithPdfjs, readPages } from './pdfjs';

async function getPageIndex(document: PDFDocumentProxy, destination): Promise<number | null> {
  const array =
    typeof destination === 'string' ? await document.getDestination(destination) : destination;
  return array ? document.getPageIndex(array[0]) : null;
}

/** Returns `[title, pageIndex, ...children]` per bookmark. */
export async function readBookmarks(file: TestFile): Promise<unknown[]> {
  const document = await openWithPdfjs(file);
  const describeItems = (items): Promise<unknown[]> =>
    Promise.all(
      items.map(async (item) => [
        item.title,
        await getPageIndex(document, item.dest),
        ...(await describeItems(item.items)),
      ]),
    );
  return describeItems((await document.getOutline()) ?? []);
}

async function readAnnotations(file: TestFile, subtype: string) {
  const annotations = await Promise.all(
    (await readPages(file)).map((page) => page.getAnnotations()),
  );
  return annotations.flat().filter((annotation) => annotation.subtype === subtype);
}

/** Returns the page index that each link leads to. */
export async function readLinkTargets(file: TestFile): Promise<(number | null)[]> {
  const document = await openWithPdfjs(file);
  const links = await readAnnotations(file, 'Link');
  return Promise.all(links.map((link) => getPageIndex(document, link.dest)));
}

export async function readWidgetValues(file: TestFile): Promise<Record<string, unknown>> {
  const widgets = await readAnnotations(file, 'Widget');
  return Object.fromEntries(widgets.map((widget) => [widget.fieldName, widget.fieldValue]));
}

export async function readLayerVisibility(file: TestFile): Promise<Record<string, boolean>> {
  const layers = await (await openWithPdfjs(file)).getOptionalContentConfig();
  return Object.fromEntries([...layers].map(([, layer]) => [layer.name, layer.visible]));
}

export async function readAttachmentTexts(file: TestFile): Promise<string[]> {
  const attachments = await (await openWithPdfjs(file)).getAttachments();
  return Object.keys(attachments ?? {}).map((key) =>
    Buffer.from(attachments[key].content).toString(),
  );
}

/** Returns the description of the first tag of each page. */
export async function readTagDescriptions(file: TestFile): Promise<unknown[]> {
  const trees = await Promise.all((await readPages(file)).map((page) => page.getStructTree()));
  return trees.map((tree) => tree?.children[0]?.alt);
}

export async function readTitle(file: TestFile): Promise<unknown> {
  const { info } = await (await openWithPdfjs(file)).getMetadata();
  return info.Title;
}
