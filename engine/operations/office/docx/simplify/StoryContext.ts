import type { Theme } from '../../package/readTheme';
import type { RenderContext } from '../../RenderContext';
import type { Field } from './fields';
import type { Notes } from './Notes';
import type { Numbering } from './Numbering';
import type { Properties } from './properties';
import type { SimplifiedDocument } from './SimplifiedDocument';
import type { StyleSheet } from './StyleSheet';

/** A sequence of blocks: a section, header, footer, note or text box. */
export interface Story {
  blocks: Element[];
  partPath: string;
  /** Receives the rendered blocks. */
  container: HTMLElement;
  /** The number or symbol of the note that the story is. */
  noteLabel?: string;
  /** The line pitch of the section's document grid. */
  gridPitchPx?: number;
  /** Set for the positioned paragraphs of a frame. */
  isFrame?: boolean;
}

export interface DocumentContext extends RenderContext {
  theme: Theme;
  styleSheet: StyleSheet;
  numbering: Numbering;
  notes: Record<'footnote' | 'endnote', Notes>;
  simplifiedDocument: SimplifiedDocument;
  /** Word 2010 and earlier align a table's text with the margin, later versions its border. */
  isTableTextAligned: boolean;
  /** What a decimal tab stop aligns. */
  decimalSymbol: string;
  /** Stories that are still to be simplified. */
  storyQueue: Story[];
  /** Asynchronous work that fills the elements of pictures and shapes. */
  drawingQueue: (() => Promise<void>)[];
}

export interface StoryContext extends DocumentContext, Story {
  /** The fields that have begun and not ended, outermost first. */
  openFields: Field[];
  /** What the enclosing table's style gives to the paragraphs and runs of a cell. */
  cellStyle?: { pPr: Properties; rPr: Properties };
}
