import type { Box } from '../Box';

export interface FontStyle {
  isBold: boolean;
  isItalic: boolean;
  isMonospaced: boolean;
}

export const REGULAR_STYLE: FontStyle = { isBold: false, isItalic: false, isMonospaced: false };

/** An upright word is one `fontSize` high, whatever its font's metrics say. */
export interface Word extends Box {
  /** In visual order, so right-to-left text is reversed. */
  text: string;
  fontSize: number;
  /** Words in the same font share one object. */
  style: FontStyle;
  url: string | undefined;
  /** Ascends in the order in which the page paints its words. */
  paintIndex: number;
  /** Whether the page moves to this word, instead of reaching it through a space character. */
  isPositioned: boolean;
  isUpright: boolean;
  /** Whether `text` has a letter of a right-to-left script. */
  isRightToLeft: boolean;
}

/** A page, turned so that most of its text is upright. */
export interface PageContent {
  box: Box;
  words: Word[];
  /** Horizontal and vertical lines, without thickness. */
  rulings: Box[];
}
