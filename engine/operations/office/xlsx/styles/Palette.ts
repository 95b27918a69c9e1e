import { color as colorUtilities } from 'echarts/core';

import type { Theme } from '../../package/readTheme';
import {
  getChild,
  getChildren,
  getNumber,
  getString,
  type OptionalElement,
} from '../../package/xml';

// A workbook's theme indexes swap the light and dark colours of the theme's own order.
const THEME_COLOR_NAMES = [
  'lt1',
  'dk1',
  'lt2',
  'dk2',
  'accent1',
  'accent2',
  'accent3',
  'accent4',
  'accent5',
  'accent6',
  'hlink',
  'folHlink',
];
// ECMA-376, 18.8.27.
const DEFAULT_INDEXED_COLORS = `
  000000 FFFFFF FF0000 00FF00 0000FF FFFF00 FF00FF 00FFFF 000000 FFFFFF FF0000 00FF00 0000FF
  FFFF00 FF00FF 00FFFF 800000 008000 000080 808000 800080 008080 C0C0C0 808080 9999FF 993366
  FFFFCC CCFFFF 660066 FF8080 0066CC CCCCFF 000080 FF00FF FFFF00 00FFFF 800080 800000 008080
  0000FF 00CCFF CCFFFF CCFFCC FFFF99 99CCFF FF99CC CC99FF FFCC99 3366FF 33CCCC 99CC00 FFCC00
  FF9900 FF6600 666699 969696 003366 339966 003300 333300 993300 993366 333399 333333`
  .trim()
  .split(/\s+/);

/** Returns the colour `fraction` of the way from `start` to `end`. */
export function mixColors(start: string, end: string, fraction: number): string {
  return colorUtilities.lerp(Math.max(0, Math.min(1, fraction)), [start, end]);
}

function toCssColor(hex: string | undefined, tint: number): string | undefined {
  const rgb = hex?.match(/[\da-f]{6}$/i)?.[0];
  return rgb && mixColors(`#${rgb}`, tint < 0 ? '#000' : '#fff', Math.abs(tint));
}

/** Resolves a workbook's colours to CSS. */
export class Palette {
  private readonly theme: Theme;
  private readonly indexedColors: (string | undefined)[];

  constructor(styleSheet: OptionalElement, theme: Theme) {
    const customColors = getChildren(getChild(styleSheet, 'colors', 'indexedColors')).map((color) =>
      getString(color, 'rgb'),
    );
    this.theme = theme;
    this.indexedColors = customColors.length > 0 ? customColors : DEFAULT_INDEXED_COLORS;
  }

  /** `tint` runs from -1 (black) to 1 (white). */
  getThemeColor(themeIndex: number, tint = 0): string | undefined {
    return toCssColor(this.theme.colors.get(THEME_COLOR_NAMES[themeIndex]), tint);
  }

  /** Returns undefined for the automatic colour. */
  readColor(element: OptionalElement): string | undefined {
    const tint = getNumber(element, 'tint') ?? 0;
    const hex =
      getString(element, 'rgb') ?? this.indexedColors[getNumber(element, 'indexed') ?? -1];
    return this.getThemeColor(getNumber(element, 'theme') ?? -1, tint) ?? toCssColor(hex, tint);
  }
}
