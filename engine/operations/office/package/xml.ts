/** Office XML is read by local name, which serves the Transitional and Strict namespaces alike. */

export type OptionalElement = Element | null | undefined;

/** Returns the root element, or undefined when `xml` is not well-formed. */
export function parseXml(xml: string): Element | undefined {
  const xmlDocument = new DOMParser().parseFromString(xml, 'application/xml');
  return xmlDocument.querySelector('parsererror') ? undefined : xmlDocument.documentElement;
}

export function serializeXml(element: Element): string {
  return new XMLSerializer().serializeToString(element);
}

/** Returns the child elements, or only those with `localName`. */
export function getChildren(parent: OptionalElement, localName?: string): Element[] {
  const children = [];
  for (let child = parent?.firstElementChild; child; child = child.nextElementSibling) {
    if (localName === undefined || child.localName === localName) {
      children.push(child);
    }
  }
  return children;
}

/** Follows a path of local names, taking the first match at each step. */
export function getChild(parent: OptionalElement, ...localNames: string[]): Element | undefined {
  let element = parent;
  for (const localName of localNames) {
    element = element?.firstElementChild;
    while (element && element.localName !== localName) {
      element = element.nextElementSibling;
    }
  }
  return element ?? undefined;
}

export function getDescendants(parent: OptionalElement, selector: string): Element[] {
  return parent ? [...parent.querySelectorAll(selector)] : [];
}

/** Reads an attribute that has no namespace or, as in WordprocessingML, its element's. */
export function getString(element: OptionalElement, name: string): string | undefined {
  return (
    element?.getAttribute(name) ?? element?.getAttributeNS(element.namespaceURI, name) ?? undefined
  );
}

export function parseNumber(text: string | null | undefined): number | undefined {
  const value = Number.parseFloat(text ?? '');
  return Number.isFinite(value) ? value : undefined;
}

export function parseBoolean(text: string | undefined): boolean | undefined {
  return text === undefined ? undefined : ['1', 'true', 'on', 't'].includes(text);
}

export function getNumber(element: OptionalElement, name: string): number | undefined {
  return parseNumber(getString(element, name));
}

export function getBoolean(element: OptionalElement, name: string): boolean | undefined {
  return parseBoolean(getString(element, name));
}

/** Reads an element such as `<b/>` or `<b val="0"/>`, which is on unless its value says otherwise. */
export function isToggleEnabled(element: OptionalElement): boolean {
  return Boolean(element) && (getBoolean(element, 'val') ?? true);
}

export function getRelationshipAttributes(element: OptionalElement): Attr[] {
  return [...(element?.attributes ?? [])].filter((attribute) =>
    attribute.namespaceURI?.endsWith('/relationships'),
  );
}

export function getRelationshipId(element: OptionalElement, name = 'id'): string | undefined {
  return getRelationshipAttributes(element).find(({ localName }) => localName === name)?.value;
}

/** Parses XML that this code wrote, for insertion into a part. */
export function createXmlElement(xml: string): Element {
  return new DOMParser().parseFromString(xml, 'application/xml').documentElement;
}

/** Replaces each `mc:AlternateContent` by its first supported choice, or else by its fallback. */
export function resolveAlternateContent(
  root: Element,
  isSupported: (choice: Element) => boolean,
): void {
  for (const alternatives of getDescendants(root, 'AlternateContent')) {
    const choices = getChildren(alternatives, 'Choice');
    const branch = choices.find(isSupported) ?? getChild(alternatives, 'Fallback') ?? choices[0];
    alternatives.replaceWith(...getChildren(branch));
  }
}
