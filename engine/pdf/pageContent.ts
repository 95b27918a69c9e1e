import { PDFName, PDFStream, type PDFObject, type PDFPage, type PDFRef } from '@cantoo/pdf-lib';

import { listOperators } from './content/parseContent';
import { readPageContent } from './content/readPageContent';
import { createStream } from './createStream';
import { lookupArray, lookupDict } from './lookups';

const CLOSERS_BY_OPENER = new Map([
  ['q', 'Q'],
  ['BT', 'ET'],
  ['BMC', 'EMC'],
  ['BDC', 'EMC'],
]);
const CLOSERS = new Set(CLOSERS_BY_OPENER.values());

/** Draws `operators` over the page in PDF space, whatever state the page's own content ends in. */
export function appendPageContent(page: PDFPage, operators: string): void {
  const { missingSaveCount, missingClosers } = findUnbalancedOperators(page);
  prependPageContent(page, 'q '.repeat(missingSaveCount + 1));
  const suffix = ['', ...missingClosers, 'Q', 'q', operators, 'Q', ''].join('\n');
  setContents(page, [...listContents(page), registerContent(page, suffix)]);
}

/** Runs `operators` before the page's own content, which inherits the state that they leave. */
export function prependPageContent(page: PDFPage, operators: string): void {
  setContents(page, [registerContent(page, `${operators}\n`), ...listContents(page)]);
}

function listContents({ node }: PDFPage): (PDFObject | undefined)[] {
  const items = lookupArray(node, 'Contents')?.asArray() ?? [node.get(PDFName.Contents)];
  return items.filter((item) => node.context.lookup(item) instanceof PDFStream);
}

function setContents({ node }: PDFPage, items: (PDFObject | undefined)[]): void {
  node.set(PDFName.Contents, node.context.obj(items));
}

function registerContent({ node: { context } }: PDFPage, operators: string): PDFRef {
  return context.register(createStream(context, operators));
}

function findUnbalancedOperators({ node }: PDFPage): {
  missingSaveCount: number;
  missingClosers: string[];
} {
  const resources = lookupDict(node, 'Resources');
  const expectedClosers: string[] = [];
  let missingSaveCount = 0;
  for (const operator of listOperators(readPageContent(node), node.context, resources)) {
    const closer = CLOSERS_BY_OPENER.get(operator);
    if (closer) {
      expectedClosers.push(closer);
    } else if (CLOSERS.has(operator)) {
      const index = expectedClosers.lastIndexOf(operator);
      if (index !== -1) {
        expectedClosers.splice(index, 1);
      } else if (operator === 'Q') {
        missingSaveCount += 1;
      }
    }
  }
  return { missingSaveCount, missingClosers: expectedClosers.reverse() };
}
