import {
  applyStyle,
  cloneElement,
  createElement,
  findElements,
  toPx,
  toRectStyle,
  toSizeStyle,
} from '../../html/elements';
import { getTextWidth, type Section } from '../readSections';
import { getAutomaticTextColor } from '../simplify/shading';
import { alignTabs } from './alignTabs';
import { wrapTextAroundObjects } from './anchoredObjects';
import { FootnoteArea } from './FootnoteArea';
import { getBottom } from './splitBlock';

export interface LayoutSettings {
  layoutRoot: HTMLElement;
  /** The rendered footnotes, by the index in a reference's `data-footnote`. */
  footnotes: HTMLElement[];
  defaultTabPx: number;
  hasEvenPageHeaders: boolean;
  /** RRGGBB. */
  pageColor: string;
}

const BACKMOST_Z_INDEX = String(-(2 ** 31));
const MIN_BODY_HEIGHT_FRACTION = 0.2;
const MAX_FOOTNOTE_HEIGHT_FRACTION = 0.7;
// Printers cannot print to the very edge of the paper.
const MIN_EDGE_DISTANCE_PX = 8;
const VERTICAL_ALIGNMENTS: Partial<Record<string, string>> = {
  center: 'center',
  bottom: 'flex-end',
};

/** One page while it is being filled. It stays connected until `finish`. */
export class Page {
  readonly section: Section;
  readonly pageNumber: number;
  readonly element: HTMLElement;
  /** Continuous section breaks put several sections on a page. */
  readonly sectionParts: { section: Section; element: HTMLElement }[] = [];
  private readonly settings: LayoutSettings;
  private readonly body: HTMLElement;
  private readonly content = createElement('div');
  private readonly footnoteArea: FootnoteArea;

  constructor(
    section: Section,
    pageNumber: number,
    isSectionStart: boolean,
    carriedFootnoteBlocks: HTMLElement[],
    settings: LayoutSettings,
  ) {
    this.section = section;
    this.pageNumber = pageNumber;
    this.settings = settings;
    const { pageSize, margins, pageBorder } = section;
    this.element = createElement('div', {
      ...toSizeStyle(pageSize),
      position: 'relative',
      contain: 'strict',
      backgroundColor: `#${settings.pageColor}`,
      color: getAutomaticTextColor(settings.pageColor),
    });
    this.element.style.setProperty(
      '--page-margin',
      toPx(Math.max(0, margins.right - MIN_EDGE_DISTANCE_PX)),
    );
    settings.layoutRoot.append(this.element);
    if (pageBorder && pageBorder.display !== (isSectionStart ? 'notFirstPage' : 'firstPage')) {
      this.element.append(createElement('div', pageBorder.style));
    }

    const parity = settings.hasEvenPageHeaders && pageNumber % 2 === 0 ? 'even' : 'default';
    const variant = isSectionStart && section.hasTitlePage ? 'first' : parity;
    const top = this.addHeaderOrFooter('header', variant);
    this.body = this.element.appendChild(createElement('div'));
    const bottom = this.addHeaderOrFooter('footer', variant);
    const height = Math.max(
      pageSize.height - top - bottom,
      pageSize.height * MIN_BODY_HEIGHT_FRACTION,
    );
    applyStyle(
      this.body,
      toRectStyle({
        x: margins.left,
        y: Math.min(top, pageSize.height - height),
        width: getTextWidth(section),
        height,
      }),
    );
    this.footnoteArea = new FootnoteArea(
      carriedFootnoteBlocks,
      height * MAX_FOOTNOTE_HEIGHT_FRACTION,
    );
    this.body.append(this.content, this.footnoteArea.element);
  }

  /** Adds a row of empty columns below the page's content. */
  addColumns(section: Section): HTMLElement[] {
    const columns = section.columnWidths.map((width) =>
      createElement('div', { width: toPx(width), flex: 'none', direction: 'ltr' }),
    );
    const rowStyle = {
      display: 'flex',
      alignItems: 'flex-start',
      justifyContent: 'space-between',
      direction: section.isRightToLeft ? 'rtl' : 'ltr',
      width: toPx(getTextWidth(section)),
      marginLeft: toPx(section.margins.left - this.section.margins.left),
    };
    const element = this.content.appendChild(createElement('div', rowStyle, columns));
    this.sectionParts.push({ section, element });
    return columns;
  }

  /** Shows the footnotes that the page's content refers to, and returns the y where text must end. */
  updateFootnotes(): number {
    const { footnotes, defaultTabPx } = this.settings;
    const references = footnotes.length > 0 ? findElements(this.content, '[data-footnote]') : [];
    this.footnoteArea.showNotes(
      references.map((reference) => footnotes[Number(reference.dataset.footnote)]),
      defaultTabPx,
    );
    return getBottom(this.body) - this.footnoteArea.element.offsetHeight;
  }

  /** Disconnects the page, and returns the footnote blocks that continue on the next one. */
  finish(): HTMLElement[] {
    this.updateFootnotes();
    const carriedBlocks = this.footnoteArea.extractOverflow();
    const justifyContent = VERTICAL_ALIGNMENTS[this.section.verticalAlignment ?? ''];
    if (justifyContent) {
      applyStyle(this.body, { display: 'flex', flexDirection: 'column', justifyContent });
    }
    this.element.remove();
    return carriedBlocks;
  }

  /** Returns the distance that the body has to keep from that edge of the page. */
  private addHeaderOrFooter(kind: 'header' | 'footer', variant: string): number {
    const { margins, headersAndFooters } = this.section;
    const edge = kind === 'header' ? 'top' : 'bottom';
    const story = headersAndFooters.get(`${kind}/${variant}`);
    if (!story) {
      return Math.abs(margins[edge]);
    }
    const element = this.element.appendChild(cloneElement(story));
    applyStyle(element, {
      position: 'absolute',
      [edge]: toPx(margins[kind]),
      left: toPx(margins.left),
      width: toPx(getTextWidth(this.section)),
      zIndex: BACKMOST_Z_INDEX,
    });
    for (const field of findElements(element, '[data-field="PAGE"]')) {
      field.textContent = String(this.pageNumber);
    }
    alignTabs(findElements(element, '.paragraph'), this.settings.defaultTabPx);
    wrapTextAroundObjects(element, this);
    // Only text pushes the body away, not a tall picture beside it.
    const height =
      getBottom(element.lastElementChild ?? element) - element.getBoundingClientRect().top;
    element.style.height = toPx(height);
    return margins[edge] < 0 ? -margins[edge] : Math.max(margins[edge], margins[kind] + height);
  }
}
