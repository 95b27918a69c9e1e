import type { SubsetFont } from './SubsetFont';

// These scripts run left to right and need no contextual forms or reordering.
const SIMPLE_SCRIPTS = 'Zyyy Latn Grek Cyrl Armn Geor Ethi Hani Hira Kana Bopo Hang'.split(' ');
const SIMPLE_SCRIPT_CLASS = SIMPLE_SCRIPTS.map((script) => `\\p{Script=${script}}`).join('');
const SHAPING_PATTERN = new RegExp(`[^${SIMPLE_SCRIPT_CLASS}]|[\\p{M}\\p{Cf}\\p{EPres}]`, 'u');

interface TextRun {
  text: string;
  font: SubsetFont;
}

/** Composes accents, and turns control characters, which have no glyph, into spaces. */
export function normalizeLine(text: string): string {
  return text.normalize('NFC').replace(/[\p{Cc}\u2028\u2029]/gu, ' ');
}

export function needsShaping(text: string): boolean {
  return SHAPING_PATTERN.test(text);
}

/** Gives each character the first font that has it. Returns `undefined` if the line needs more. */
export function splitIntoRuns(line: string, fonts: SubsetFont[]): TextRun[] | undefined {
  if (needsShaping(line)) {
    return undefined;
  }
  const runs: TextRun[] = [];
  for (const character of line) {
    const font = fonts.find((candidate) => candidate.hasGlyph(character));
    if (!font) {
      return undefined;
    }
    const lastRun = runs.at(-1);
    if (lastRun?.font === font) {
      lastRun.text += character;
    } else {
      runs.push({ text: character, font });
    }
  }
  return runs;
}
