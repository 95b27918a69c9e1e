import { createElement, findElements, toRectStyle } from '../../html/elements';
import type { LineNumbering, Section } from '../readSections';
import { measureLines } from './inlineContent';
import type { Page } from './Page';

// Word counts no line of a table, a text box or a note.
const COUNTED_PARAGRAPH_SELECTOR = '.paragraph:not(td *, .drawing *, [data-unnumbered])';
const LABEL_WIDTH_PX = 48;
const LABEL_STYLE = {
  display: 'flex',
  alignItems: 'center',
  justifyContent: 'flex-end',
  fontSize: '10pt',
};

/** Prints line numbers in the margin, which legal and academic texts are cited by. */
export class LineNumberer {
  private lineNumber = 0;
  private section: Section | undefined;

  /** Call it for each connected page, in order. */
  numberLines(page: Page): void {
    const labels = [];
    for (const { section, element } of page.sectionParts) {
      const numbering = section.lineNumbering;
      if (!numbering) {
        continue;
      }
      const restarts =
        !this.section ||
        (numbering.restart === 'newPage' && section === page.section) ||
        (numbering.restart === 'newSection' && section !== this.section);
      this.lineNumber = restarts ? numbering.start : this.lineNumber;
      this.section = section;
      for (const paragraph of findElements(element, COUNTED_PARAGRAPH_SELECTOR)) {
        labels.push(...this.createLabels(paragraph, numbering, page));
      }
    }
    page.element.append(...labels);
  }

  private createLabels(
    paragraph: HTMLElement,
    numbering: LineNumbering,
    page: Page,
  ): HTMLElement[] {
    const pageRect = page.element.getBoundingClientRect();
    const indentPx = Number.parseFloat(paragraph.style.marginInlineStart) || 0;
    const columnLeft = paragraph.getBoundingClientRect().left - indentPx - pageRect.left;
    const x = columnLeft - numbering.distancePx - LABEL_WIDTH_PX;
    const labels = [];
    for (const { top, bottom } of measureLines(paragraph)) {
      this.lineNumber += 1;
      if (this.lineNumber % numbering.interval === 0) {
        const rect = { x, y: top - pageRect.top, width: LABEL_WIDTH_PX, height: bottom - top };
        const style = { ...toRectStyle(rect), ...LABEL_STYLE };
        labels.push(createElement('div', style, [String(this.lineNumber)]));
      }
    }
    return labels;
  }
}
