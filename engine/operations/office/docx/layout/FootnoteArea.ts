import {
  cloneElement,
  createElement,
  findElements,
  getChildElements,
  toPx,
} from '../../html/elements';
import { alignTabs } from './alignTabs';
import { extractOverflow, getBottom } from './splitBlock';

const SEPARATOR_HEIGHT_PX = 12;

/** The notes at the foot of one page. */
export class FootnoteArea {
  readonly element: HTMLElement;
  private readonly carriedBlocks: HTMLElement[];
  private notes: HTMLElement[] = [];

  /** `carriedBlocks` are the rest of the notes of the page before. */
  constructor(carriedBlocks: HTMLElement[], maxHeight: number) {
    this.carriedBlocks = carriedBlocks;
    const style = {
      position: 'absolute',
      inset: 'auto 0 0',
      maxHeight: toPx(maxHeight),
      paddingTop: toPx(SEPARATOR_HEIGHT_PX),
      background: `linear-gradient(black, black) 0 ${toPx(SEPARATOR_HEIGHT_PX / 2)} / 30% 1px no-repeat`,
    };
    this.element = createElement('div', style, carriedBlocks);
    this.element.hidden = carriedBlocks.length === 0;
  }

  /** References are only added at the end of a page or removed from there, so a count suffices. */
  showNotes(notes: HTMLElement[], defaultTabPx: number): void {
    if (notes.length === this.notes.length) {
      return;
    }
    this.notes = notes;
    const blocks = notes.flatMap((note) => getChildElements(cloneElement(note)));
    this.element.replaceChildren(...this.carriedBlocks, ...blocks);
    this.element.hidden = !this.element.firstChild;
    alignTabs(findElements(this.element, '.paragraph'), defaultTabPx);
  }

  /** Removes and returns the blocks that continue on the next page. */
  extractOverflow(): HTMLElement[] {
    return extractOverflow(this.element, getBottom(this.element) + 1, true);
  }
}
