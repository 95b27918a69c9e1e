import { create, type Font } from '@cantoo/fontkit';

import { AppError } from '../../../src/core/AppError';

/** Parses a single TrueType or OpenType font. fontkit reads each table on first use. */
export function parseFont(bytes: Uint8Array): Font {
  const font = create(bytes);
  if ('fonts' in font || font.type !== 'TTF') {
    throw new AppError('invalidOptions', `font type is ${font.type}, expected TTF`);
  }
  return font;
}
