import { DEFAULT_FONT_NAME } from '../html/fonts';
import type { RenderContext } from '../RenderContext';
import { getChild, getChildren, getString } from './xml';

export interface Theme {
  /** RRGGBB values by scheme name, such as "accent1". */
  colors: Map<string, string>;
  majorFontName: string;
  minorFontName: string;
  xml: string;
}

const DEFAULT_COLORS = {
  dk1: '000000',
  lt1: 'FFFFFF',
  dk2: '44546A',
  lt2: 'E7E6E6',
  accent1: '4472C4',
  accent2: 'ED7D31',
  accent3: 'A5A5A5',
  accent4: 'FFC000',
  accent5: '5B9BD5',
  accent6: '70AD47',
  hlink: '0563C1',
  folHlink: '954F72',
};

function createDefaultThemeXml(): string {
  const colors = Object.entries(DEFAULT_COLORS).map(
    ([name, value]) => `<${name}><srgbClr val="${value}"/></${name}>`,
  );
  return `<theme><themeElements><clrScheme>${colors.join('')}</clrScheme></themeElements></theme>`;
}

/** Returns the theme of a document or workbook, or Office's default where it has none. */
export function readTheme({ officePackage, mainPartPath }: RenderContext): Theme {
  const [themePath = ''] = officePackage.findRelatedPaths(mainPartPath, 'theme');
  const xml = themePath ? officePackage.readText(themePath) : createDefaultThemeXml();
  const elements = getChild(officePackage.readXml(themePath, xml), 'themeElements');
  const colors = new Map<string, string>();
  for (const { localName, firstElementChild: color } of getChildren(
    getChild(elements, 'clrScheme'),
  )) {
    colors.set(
      localName,
      getString(color, 'lastClr') ?? getString(color, 'val') ?? DEFAULT_COLORS.dk1,
    );
  }
  const getFontName = (localName: string): string =>
    getString(getChild(elements, 'fontScheme', localName, 'latin'), 'typeface') ||
    DEFAULT_FONT_NAME;
  return {
    colors,
    xml,
    majorFontName: getFontName('majorFont'),
    minorFontName: getFontName('minorFont'),
  };
}
