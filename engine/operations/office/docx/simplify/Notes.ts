import { createElement } from '../../html/elements';
import {
  getBoolean,
  getChild,
  getChildren,
  getNumber,
  getString,
  type OptionalElement,
} from '../../package/xml';
import type { RenderContext } from '../../RenderContext';
import { formatOrdinal } from '../formatOrdinal';
import { flattenMarkup } from './flattenMarkup';
import type { Story } from './StoryContext';

/** A document's footnotes or endnotes, numbered in the order of their references. */
export class Notes {
  /** One per referenced note. */
  readonly containers: HTMLElement[] = [];
  private readonly partPath: string;
  private readonly notesById: Map<string | undefined, Element>;
  private readonly format: string;
  private nextNumber: number;

  constructor(
    kind: 'footnote' | 'endnote',
    settings: OptionalElement,
    { officePackage, mainPartPath }: RenderContext,
  ) {
    this.partPath = officePackage.findRelatedPaths(mainPartPath, `${kind}s`).at(0) ?? '';
    const root = this.partPath ? flattenMarkup(officePackage.readXml(this.partPath)) : undefined;
    this.notesById = new Map(getChildren(root).map((note) => [getString(note, 'id'), note]));
    this.format =
      getString(getChild(settings, `${kind}Pr`, 'numFmt'), 'val') ??
      (kind === 'footnote' ? 'decimal' : 'lowerRoman');
    this.nextNumber = getNumber(getChild(settings, `${kind}Pr`, 'numStart'), 'val') ?? 1;
  }

  /** Returns the story of a note at its first reference, so a note cannot contain itself. */
  takeStory(reference: Element): Story | undefined {
    const noteId = getString(reference, 'id');
    const note = this.notesById.get(noteId);
    if (!this.notesById.delete(noteId)) {
      return undefined;
    }
    let noteLabel = '';
    if (!getBoolean(reference, 'customMarkFollows')) {
      noteLabel = formatOrdinal(this.nextNumber, this.format);
      this.nextNumber += 1;
    }
    const container = createElement('div');
    this.containers.push(container);
    return { blocks: getChildren(note), partPath: this.partPath, container, noteLabel };
  }
}
