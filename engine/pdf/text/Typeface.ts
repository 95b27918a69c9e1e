import { PDFHexString, type PDFDict } from '@cantoo/pdf-lib';
import { sumBy } from 'es-toolkit';

import type { RgbColor } from '../../../src/core/colors';
import { formatNumbers } from '../formatNumbers';
import type { CanvasFont } from './CanvasFont';
import { normalizeLine, splitIntoRuns } from './splitIntoRuns';
import type { SubsetFont } from './SubsetFont';

export interface LineStyle {
  /** The left end of the baseline, with y pointing up. */
  x: number;
  y: number;
  fontSize: number;
  color: RgbColor;
}

/** Measures and draws any line of the text that `FontEmbedder.loadTypeface` was given. */
export class Typeface {
  /** Of the preferred font, in em. */
  readonly ascent: number;
  /** Of the preferred font, in em, positive below the baseline. */
  readonly descent: number;
  private readonly fonts: SubsetFont[];
  private readonly canvasFont: CanvasFont | undefined;

  constructor(fonts: SubsetFont[], canvasFont: CanvasFont | undefined) {
    this.fonts = fonts;
    this.canvasFont = canvasFont;
    this.ascent = fonts[0].ascent;
    this.descent = fonts[0].descent;
  }

  measureLine(text: string, fontSize: number): number {
    const line = normalizeLine(text);
    const runs = splitIntoRuns(line, this.fonts);
    const widthEm = runs
      ? sumBy(runs, (run) => run.font.measureText(run.text))
      : this.getCanvasFont().measureText(line);
    return widthEm * fontSize;
  }

  /** Returns self-contained operators, and adds the fonts or images they name to `resources`. */
  async drawLine(text: string, style: LineStyle, resources: PDFDict): Promise<string> {
    const line = normalizeLine(text);
    const runs = splitIntoRuns(line, this.fonts);
    const operators = [`q 1 0 0 1 ${formatNumbers(style.x, style.y)} cm`];
    if (runs) {
      operators.push(`${formatNumbers(...style.color)} rg BT`);
      for (const run of runs) {
        operators.push(await run.font.showText(run.text, style.fontSize, resources));
      }
      operators.push('ET');
    } else {
      operators.push(await this.drawAsImage(line, style, resources));
    }
    return `${operators.join('\n')}\nQ\n`;
  }

  /** Readers extract ActualText only from a span that shows a glyph, here one stretched space. */
  private async drawAsImage(line: string, style: LineStyle, resources: PDFDict): Promise<string> {
    const [font] = this.fonts;
    const canvasFont = this.getCanvasFont();
    const stretchPercent = (100 * canvasFont.measureText(line)) / (font.measureText(' ') || 1);
    const space = await font.showText(' ', style.fontSize, resources);
    return [
      canvasFont.drawText(line, style.fontSize, style.color, resources),
      `/Span <</ActualText ${PDFHexString.fromText(line).toString()}>> BDC`,
      `BT 3 Tr ${formatNumbers(stretchPercent)} Tz ${space} ET EMC`,
    ].join('\n');
  }

  private getCanvasFont(): CanvasFont {
    if (!this.canvasFont) {
      throw new Error('line has a character that the text passed to loadTypeface lacks');
    }
    return this.canvasFont;
  }
}
