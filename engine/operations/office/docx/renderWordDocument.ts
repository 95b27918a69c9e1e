import { createElement, findElements } from '../html/elements';
import { fitText } from '../html/fitText';
import { readTheme } from '../package/readTheme';
import { PX_PER_INCH } from '../package/units';
import {
  getChild,
  getChildren,
  getNumber,
  getString,
  isToggleEnabled,
  type OptionalElement,
} from '../package/xml';
import type { RenderContext } from '../RenderContext';
import { alignTabs } from './layout/alignTabs';
import { positionAnchoredObjects } from './layout/anchoredObjects';
import { fillPageFields } from './layout/fillPageFields';
import { LineNumberer } from './layout/LineNumberer';
import type { LayoutSettings } from './layout/Page';
import { Paginator } from './layout/Paginator';
import { readSections, type Section } from './readSections';
import { flattenMarkup } from './simplify/flattenMarkup';
import { Notes } from './simplify/Notes';
import { Numbering } from './simplify/Numbering';
import { parseLengthPx } from './simplify/properties';
import { getShadingColor } from './simplify/shading';
import { SimplifiedDocument } from './simplify/SimplifiedDocument';
import type { DocumentContext } from './simplify/StoryContext';
import { StyleSheet } from './simplify/StyleSheet';
import { writeBlocks } from './simplify/writeBlocks';

const DOCUMENT_CSS = `
.paragraph{white-space:pre-wrap;overflow-wrap:break-word;text-align:start}
.text-box{box-sizing:border-box;display:flex;flex-direction:column}
.text-box>div>:last-child{margin-bottom:0!important}
table{border-collapse:collapse;table-layout:fixed}
.drawing{display:inline-block;position:relative;vertical-align:text-bottom;text-indent:0;text-align:left;white-space:normal;font:16px/normal Arial,sans-serif;color:black;letter-spacing:0}`;
const WORD_2013_COMPATIBILITY_MODE = 15;
const PAGINATION_PROGRESS_SHARE = 0.7;

function createDocumentContext(settings: OptionalElement, context: RenderContext): DocumentContext {
  const { officePackage, mainPartPath } = context;
  const styleSheet = new StyleSheet(officePackage.readRelatedXml(mainPartPath, 'styles'));
  const compatibilityMode = getChildren(getChild(settings, 'compat')).find(
    (setting) => getString(setting, 'name') === 'compatibilityMode',
  );
  return {
    ...context,
    styleSheet,
    theme: readTheme(context),
    numbering: new Numbering(officePackage.readRelatedXml(mainPartPath, 'numbering'), styleSheet),
    notes: {
      footnote: new Notes('footnote', settings, context),
      endnote: new Notes('endnote', settings, context),
    },
    simplifiedDocument: new SimplifiedDocument(),
    isTableTextAligned: (getNumber(compatibilityMode, 'val') ?? 0) < WORD_2013_COMPATIBILITY_MODE,
    decimalSymbol: getString(getChild(settings, 'decimalSymbol'), 'val') ?? '.',
    storyQueue: [],
    drawingQueue: [],
  };
}

async function renderSections(root: Element, context: DocumentContext): Promise<Section[]> {
  const sections = readSections(getChild(flattenMarkup(root), 'body'), context);
  // Writing a story queues its notes and text boxes, which this loop then reaches.
  for (const story of context.storyQueue) {
    const blocks = writeBlocks(story.blocks, { ...context, ...story, openFields: [] });
    context.simplifiedDocument.addStory(blocks, story.container);
  }
  await context.simplifiedDocument.render(context);
  for (const fillDrawing of context.drawingQueue) {
    await fillDrawing();
  }
  const lastSection = sections[sections.length - 1];
  for (const [noteIndex, endnote] of context.notes.endnote.containers.entries()) {
    const separator =
      noteIndex === 0 ? [createElement('hr', { width: '30%', marginLeft: '0' })] : [];
    lastSection.container.append(...separator, ...endnote.children);
  }
  return sections;
}

/** Simplifies the document, renders it with docx-preview, and breaks the result into pages. */
export async function renderWordDocument(root: Element, context: RenderContext): Promise<void> {
  const { layoutRoot, pageWriter } = context;
  const settings = context.officePackage.readRelatedXml(context.mainPartPath, 'settings');
  const documentContext = createDocumentContext(settings, context);
  pageWriter.addCss(DOCUMENT_CSS);
  const sections = await renderSections(root, documentContext);

  const layoutSettings: LayoutSettings = {
    layoutRoot,
    footnotes: documentContext.notes.footnote.containers,
    defaultTabPx:
      parseLengthPx(getString(getChild(settings, 'defaultTabStop'), 'val')) || PX_PER_INCH / 2,
    hasEvenPageHeaders: isToggleEnabled(getChild(settings, 'evenAndOddHeaders')),
    pageColor:
      getShadingColor({ fill: getString(getChild(root, 'background'), 'color') }) ?? 'FFFFFF',
  };
  const pages = new Paginator(sections, layoutSettings).paginate((fraction, pageCount) => {
    pageWriter.assertPageCountWithinLimit(pageCount);
    context.reportProgress(fraction * PAGINATION_PROGRESS_SHARE);
  });
  fillPageFields(pages);
  const lineNumberer = new LineNumberer();
  for (const [pageIndex, page] of pages.entries()) {
    layoutRoot.append(page.element);
    const fieldParagraphs = findElements(page.element, '.paragraph').filter((paragraph) =>
      paragraph.querySelector('[data-field]'),
    );
    alignTabs(fieldParagraphs, layoutSettings.defaultTabPx);
    findElements(page.element, '.text-box').forEach(fitText);
    positionAnchoredObjects(page);
    lineNumberer.numberLines(page);
    await pageWriter.writePage(page.element, page.section.pageSize);
    context.reportProgress(
      PAGINATION_PROGRESS_SHARE +
        ((1 - PAGINATION_PROGRESS_SHARE) * (pageIndex + 1)) / pages.length,
    );
  }
}
