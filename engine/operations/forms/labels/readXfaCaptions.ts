import { PDFStream, type PDFDict } from '@cantoo/pdf-lib';
import { parseXml, XmlElement } from '@rgrove/parse-xml';
import { attempt } from 'es-toolkit';

import { decodeStream } from '../../../pdf/decodeStream';
import { decodeTextString, lookupItems } from '../../../pdf/lookups';

const FIELD_ELEMENTS = ['field', 'exclGroup'];
const CONTAINER_ELEMENTS = ['template', 'subform', 'subformSet', 'area', 'pageSet', 'pageArea'];

/** Removes unnamed containers, such as "#subform[0]", from a field's name. */
export function toXfaPath(fieldName: string): string {
  return fieldName.replace(/#\w+\[\d+\]\./g, '');
}

/** Returns the description of each field of the XFA template, by its `toXfaPath`. */
export function readXfaCaptions(form: PDFDict | undefined): Map<string, string> {
  // /XFA is one stream, or an array in which each packet follows its name.
  const items = lookupItems(form, 'XFA');
  const stream = items[items.findIndex((item) => decodeTextString(item) === 'template') + 1];
  const captions = new Map<string, string>();
  if (stream instanceof PDFStream) {
    // With a malformed template, the labels come from the printed text.
    const [, xml] = attempt(() => parseXml(new TextDecoder().decode(decodeStream(stream))));
    if (xml?.root) {
      collectCaptions(xml.root, '', new Map(), captions);
    }
  }
  return captions;
}

/** `nameCounts` numbers equal names within the nearest named container. */
function collectCaptions(
  container: XmlElement,
  pathPrefix: string,
  nameCounts: Map<string, number>,
  captions: Map<string, string>,
): void {
  for (const element of listChildren(container, [...FIELD_ELEMENTS, ...CONTAINER_ELEMENTS])) {
    const { name } = element.attributes;
    if (!name) {
      collectCaptions(element, pathPrefix, nameCounts, captions);
      continue;
    }
    const index = nameCounts.get(name) ?? 0;
    nameCounts.set(name, index + 1);
    const path = `${pathPrefix}${name}[${index}]`;
    if (FIELD_ELEMENTS.includes(element.name)) {
      captions.set(path, readCaption(element));
    } else {
      collectCaptions(element, `${path}.`, new Map(), captions);
    }
  }
}

/** A date field's caption ends with its format, which `readFieldFormat` reads from the label. */
function readCaption(field: XmlElement): string {
  const caption =
    readText(field, 'assist', 'toolTip') ||
    readText(field, 'assist', 'speak') ||
    readText(field, 'caption', 'value');
  const dateFormat = /date\{([^}]+)\}/.exec(readText(field, 'format', 'picture'))?.[1];
  return caption && dateFormat && !caption.includes(dateFormat)
    ? `${caption} (${dateFormat})`
    : caption;
}

function readText(field: XmlElement, childName: string, grandchildName: string): string {
  const elements = listChildren(field, [childName]).flatMap((child) =>
    listChildren(child, [grandchildName]),
  );
  return elements.at(0)?.text.trim() ?? '';
}

function listChildren(parent: XmlElement, names: string[]): XmlElement[] {
  return parent.children
    .filter((child) => child instanceof XmlElement)
    .filter((child) => names.includes(child.name));
}
