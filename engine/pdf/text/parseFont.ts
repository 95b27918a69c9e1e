import { create, type Font } from '@cantoo/fontkit';

import { AppError } from '../../../src/core/AppError';

const fontsByBytes = new WeakMap<Uint8Array, Font>();

/** Parses a single TrueType or OpenType font. fontkit reads each table on first use. */
export function parseFont(bytes: Uint8Array): Font {
  const font = fontsByBytes.get(bytes) ?? create(bytes);
  if ('fonts' in font || font.type !== 'TTF') {
    throw new AppError('invalidOptions', `font type is ${font.type}, expected TTF`);
  }
  fontsByBytes.set(bytes, font);
  return font;
}
