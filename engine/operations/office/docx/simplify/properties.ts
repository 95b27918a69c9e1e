import { escape } from 'es-toolkit';

import { PX_PER_UNIT, TWIPS_PER_PX } from '../../package/units';
import { getChildren, parseBoolean, parseNumber, type OptionalElement } from '../../package/xml';

export type Attributes = Partial<Record<string, string>>;

/** The children of a `pPr`, `rPr` or similar element. A nested one has a key like "pBdr/top". */
export type Properties = Partial<Record<string, Attributes>>;

const GROUP_NAMES = new Set([
  'numPr',
  'pBdr',
  'tabs',
  'tblBorders',
  'tblCellMar',
  'tcBorders',
  'tcMar',
]);
// These inherit attribute by attribute. Every other property is replaced as a whole.
const PARTIAL_PROPERTY_NAMES = ['ind', 'rFonts', 'spacing', 'framePr'];
// One CSS pixel. A phone's screen would measure a thinner border than its printer draws.
const MIN_BORDER_EIGHTHS_OF_POINT = 6;
const TRANSITIONAL_NAMES: Attributes = { start: 'left', end: 'right' };

function readAttributes(element: Element): Attributes {
  const attributes: Attributes = {};
  for (const { localName, value } of element.attributes) {
    const name = element.localName === 'ind' ? TRANSITIONAL_NAMES[localName] : undefined;
    attributes[name ?? localName] = value;
  }
  if (attributes.firstLine !== undefined) {
    // A first-line indent cancels an inherited hanging one.
    attributes.hanging ??= '0';
  }
  if (attributes.ascii !== undefined) {
    // A named font cancels an inherited theme font.
    attributes.asciiTheme ??= '';
  }
  return attributes;
}

export function readProperties(parent: OptionalElement): Properties {
  const properties: Properties = {};
  for (const element of getChildren(parent)) {
    const { localName } = element;
    properties[localName] = readAttributes(element);
    for (const member of GROUP_NAMES.has(localName) ? getChildren(element) : []) {
      const attributes = readAttributes(member);
      const memberName = attributes.pos ?? TRANSITIONAL_NAMES[member.localName] ?? member.localName;
      properties[`${localName}/${memberName}`] = attributes;
    }
  }
  return properties;
}

/** Later layers override earlier ones. */
export function mergeProperties(...layers: (Properties | undefined)[]): Properties {
  let merged: Properties = {};
  for (const layer of layers) {
    const inherited = merged;
    merged = { ...inherited, ...layer };
    for (const name of PARTIAL_PROPERTY_NAMES) {
      if (inherited[name] && layer?.[name]) {
        merged[name] = { ...inherited[name], ...layer[name] };
      }
    }
  }
  return merged;
}

export function isEnabled(property: Attributes | undefined): boolean {
  return property !== undefined && (parseBoolean(property.val) ?? true);
}

/** Converts twips, or a length with a unit such as "12pt", to pixels. */
export function parseLengthPx(length: string | undefined): number | undefined {
  const value = parseNumber(length);
  return value && value * (PX_PER_UNIT[length?.slice(-2) ?? ''] ?? 1 / TWIPS_PER_PX);
}

export function writeProperty(name: string, attributes: Attributes | undefined): string {
  if (!attributes) {
    return '';
  }
  const pairs = Object.entries(attributes).map(
    ([key, value = '']) => ` w:${key}="${escape(value)}"`,
  );
  return `<w:${name}${pairs.join('')}/>`;
}

export function writeProperties(properties: Properties, names: string[]): string {
  return names.map((name) => writeProperty(name, properties[name])).join('');
}

export function writeBorder(side: string, border: Attributes | undefined): string {
  const sz = String(Math.max(MIN_BORDER_EIGHTHS_OF_POINT, parseNumber(border?.sz) ?? 0));
  return writeProperty(side, border && { color: 'auto', ...border, sz });
}
