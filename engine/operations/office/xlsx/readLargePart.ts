import type { OfficePackage } from '../package/OfficePackage';
import { getDescendants } from '../package/xml';

const CHUNK_LENGTH = 500_000;

/**
 * Passes each `itemName` element of a part to `onItem`, and returns the part without them. A DOM
 * needs many times the memory of its XML, so the items are parsed a chunk at a time.
 */
export function readLargePart(
  officePackage: OfficePackage,
  partPath: string,
  itemName: 'row' | 'si',
  onItem: (item: Element) => void,
): Element {
  const xml = officePackage.readText(partPath);
  const listName = itemName === 'row' ? 'sheetData' : 'sst';
  const listStart = new RegExp(`<(\\w+:|)${listName}[^>]*>`).exec(xml);
  const prefix = listStart?.[1];
  const endIndex = xml.lastIndexOf(`</${prefix}${listName}>`);
  if (!listStart || endIndex === -1) {
    return officePackage.readXml(partPath, xml);
  }

  const startIndex = listStart.index + listStart[0].length;
  const root = officePackage.readXml(partPath, xml.slice(0, startIndex) + xml.slice(endIndex));
  const namespaces = [...root.attributes]
    .filter(({ name }) => name.startsWith('xmlns'))
    .map(({ name, value }) => `${name}="${value}"`);
  const itemEndTag = `</${prefix}${itemName}>`;
  for (let chunkStart = startIndex; chunkStart < endIndex;) {
    const tagIndex = xml.indexOf(itemEndTag, chunkStart + CHUNK_LENGTH);
    const chunkEnd = tagIndex === -1 ? endIndex : Math.min(endIndex, tagIndex + itemEndTag.length);
    const chunk = officePackage.readXml(
      partPath,
      `<chunk ${namespaces.join(' ')}>${xml.slice(chunkStart, chunkEnd)}</chunk>`,
    );
    getDescendants(chunk, `chunk > ${itemName}`).forEach(onItem);
    chunkStart = chunkEnd;
  }
  return root;
}
