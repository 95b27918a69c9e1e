import { PDFName, PDFStream, type PDFPage, type PDFRef } from '@cantoo/pdf-lib';

import { addResource, type ResourceCategory } from './addResource';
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
  const { node } = page;
  const { context } = node;
  const { missingSaveCount, missingClosers } = findUnbalancedOperators(page);
  const prefix = 'q\n'.repeat(missingSaveCount + 1);
  const suffix = ['', ...missingClosers, 'Q', 'q', operators, 'Q', ''].join('\n');
  const contents = lookupArray(node, 'Contents')?.asArray() ?? [node.get(PDFName.Contents)];
  node.set(
    PDFName.Contents,
    context.obj([
      context.register(context.stream(prefix)),
      ...contents.filter((item) => context.lookup(item) instanceof PDFStream),
      context.register(createStream(context, suffix)),
    ]),
  );
}

/** Like `addResource`, but leaves alone the other pages that share this page's resources. */
export function addPageResource(
  { node }: PDFPage,
  category: ResourceCategory,
  ref: PDFRef,
): string {
  const resources = lookupDict(node, 'Resources')?.clone() ?? node.context.obj({});
  node.set(PDFName.Resources, resources);
  return addResource(resources, category, ref);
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
