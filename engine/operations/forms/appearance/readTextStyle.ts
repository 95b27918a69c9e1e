import type { PDFDict } from '@cantoo/pdf-lib';

import type { RgbColor } from '../../../../src/core/colors';
import type { AssetName } from '../../../../src/core/ports/AssetStore';
import { lookupDict, lookupName, lookupNumber, lookupText } from '../../../pdf/lookups';
import { lookupInherited, type Field } from '../Field';

const TOKEN_PATTERN = /\/?[^\s/]+/g;
const ALIGNMENTS_BY_QUADDING = [0, 0.5, 1];

export interface TextStyle {
  font: AssetName;
  /** 0 means automatic. */
  fontSize: number;
  color: RgbColor;
  /** The share of a line's free space that lies to its left. */
  alignment: number;
}

/** Reads /DA and /Q. The bundled font of the same class stands in for the form's own. */
export function readTextStyle(field: Field, widget: PDFDict): TextStyle {
  const appearance = lookupText(widget, 'DA') ?? lookupInherited(field, 'DA', lookupText) ?? '';
  const quadding = lookupNumber(widget, 'Q') ?? lookupInherited(field, 'Q', lookupNumber) ?? 0;
  const alignment = ALIGNMENTS_BY_QUADDING[quadding] ?? 0;
  const style: TextStyle = { font: 'sansFont', fontSize: 0, color: [0, 0, 0], alignment };

  const tokens = appearance.match(TOKEN_PATTERN) ?? [];
  for (const [index, token] of tokens.entries()) {
    const readOperand = (distance: number): number => parseOperand(tokens[index - distance]);
    if (token === 'Tf' && index >= 2) {
      style.font = selectFont(field, tokens[index - 2].slice(1));
      style.fontSize = Math.abs(readOperand(1));
    } else if (token === 'g') {
      style.color = [readOperand(1), readOperand(1), readOperand(1)];
    } else if (token === 'rg') {
      style.color = [readOperand(3), readOperand(2), readOperand(1)];
    } else if (token === 'k') {
      const toChannel = (ink: number): number => (1 - ink) * (1 - readOperand(1));
      style.color = [
        toChannel(readOperand(4)),
        toChannel(readOperand(3)),
        toChannel(readOperand(2)),
      ];
    }
  }
  return style;
}

function parseOperand(token: string | undefined): number {
  const value = Number(token);
  return Number.isFinite(value) ? value : 0;
}

function selectFont(field: Field, resourceName: string): AssetName {
  const fonts = lookupDict(lookupInherited(field, 'DR', lookupDict), 'Font');
  const fontName = lookupName(lookupDict(fonts, resourceName), 'BaseFont') ?? resourceName;
  if (/cour|mono/i.test(fontName)) {
    return 'monospaceFont';
  }
  const isSerif = /times|tiro|georgia|serif/i.test(fontName) && !/sans/i.test(fontName);
  return isSerif ? 'serifFont' : 'sansFont';
}
