import { PDFArray, PDFNumber } from '@cantoo/pdf-lib';

import { formatNumbers } from '../formatNumbers';
import { isString } from '../lookups';
import { SPACE } from '../syntax/Scanner';
import type { ContentEditor } from './ContentEditor';
import { GLYPH_UNITS_PER_EM, type Glyph } from './fonts/FontMetrics';
import type { GraphicsState, GraphicsTracker } from './GraphicsTracker';
import type { ContentOperation } from './parseContent';

/** A glyph with its offsets in the current text run. */
export interface PlacedGlyph {
  glyph: Glyph;
  start: number;
  end: number;
  /** `end` plus the character and word spacing. */
  nextStart: number;
}

/**
 * Advances `tracker` over a text-showing operation (ISO 32000-2, 9.4.4), and rewrites the
 * operation to show only the glyphs that `selectGlyphs` returns, each where it was.
 */
export function filterText(
  editor: ContentEditor,
  operation: ContentOperation,
  tracker: GraphicsTracker,
  selectGlyphs: (glyphs: PlacedGlyph[]) => PlacedGlyph[],
): void {
  const { run, state } = tracker;
  const followsRemovedText = run.editedOffset !== run.offset;
  const glyphs = placeGlyphs(operation, tracker);
  const keptGlyphs = glyphs.length > 0 ? selectGlyphs(glyphs) : glyphs;
  if (keptGlyphs.length === glyphs.length && !followsRemovedText) {
    run.editedOffset = run.offset;
    return;
  }
  const stateOperators = getStateOperators(operation, state);
  if (keptGlyphs.length === 0) {
    editor.removeOperation(operation, stateOperators);
  } else {
    editor.replaceOperation(operation, stateOperators + showGlyphs(keptGlyphs, tracker));
  }
}

function placeGlyphs({ operands }: ContentOperation, tracker: GraphicsTracker): PlacedGlyph[] {
  const { run, state } = tracker;
  const scale = getWritingScale(state);
  const emLength = state.fontSize * scale;
  const text = operands.at(-1);
  const placedGlyphs: PlacedGlyph[] = [];
  for (const item of text instanceof PDFArray ? text.asArray() : [text]) {
    if (item instanceof PDFNumber) {
      run.offset -= (item.asNumber() / GLYPH_UNITS_PER_EM) * emLength;
    } else if (isString(item)) {
      for (const glyph of state.font.readGlyphs(item.asBytes())) {
        const isSpace = glyph.code === SPACE && glyph.byteCount === 1;
        const start = run.offset;
        const end = start + glyph.advance * emLength;
        run.offset = end + (state.characterSpacing + (isSpace ? state.wordSpacing : 0)) * scale;
        if (!glyph.isExact) {
          run.lastExactOffset ??= start;
        }
        placedGlyphs.push({ glyph, start, end, nextStart: run.offset });
      }
    }
  }
  return placedGlyphs;
}

function showGlyphs(glyphs: PlacedGlyph[], { run, state }: GraphicsTracker): string {
  const emLength = state.fontSize * getWritingScale(state);
  let items = '';
  for (const { glyph, start, nextStart } of glyphs) {
    if (start !== run.editedOffset && emLength !== 0) {
      const adjustment = ((run.editedOffset - start) / emLength) * GLYPH_UNITS_PER_EM;
      items += `>${formatNumbers(adjustment)}<`;
    }
    items += glyph.code.toString(16).padStart(2 * glyph.byteCount, '0');
    run.editedOffset = nextStart;
  }
  return `[<${items}>] TJ`.replace('<>', '');
}

/** Returns what the operation does besides showing text. */
function getStateOperators({ operator }: ContentOperation, state: GraphicsState): string {
  if (operator === '"') {
    return `${formatNumbers(state.wordSpacing)} Tw ${formatNumbers(state.characterSpacing)} Tc T* `;
  }
  return operator === "'" ? 'T* ' : '';
}

function getWritingScale({ font, horizontalScalingPercent }: GraphicsState): number {
  return font.isVertical ? 1 : horizontalScalingPercent / 100;
}
