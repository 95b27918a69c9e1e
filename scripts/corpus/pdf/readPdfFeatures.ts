import { sumBy, uniq } from 'es-toolkit';
import * as z from 'zod';

import { memoizeByPdf } from './PdfOnDisk';
import { runQpdf } from './qpdf';

const QPDF_ERROR_STATUS = 2;
const REFERENCE_PATTERN = /\d+ \d+ R/;

const outlineItemSchema = z.object({
  title: z.string(),
  dest: z.unknown(),
  get kids() {
    return z.array(outlineItemSchema);
  },
});

const qpdfJsonSchema = z.object({
  acroform: z
    .object({
      fields: z.array(
        z.object({ fullname: z.string(), fieldtype: z.string(), value: z.unknown() }),
      ),
    })
    .default({ fields: [] }),
  attachments: z.record(z.string(), z.unknown()),
  outlines: z.array(outlineItemSchema),
  pages: z.array(z.object({ object: z.string() })),
});

type OutlineItem = z.infer<typeof outlineItemSchema>;

/** What an edit has to keep besides the look of the pages. */
export interface PdfFeatures {
  /** One "name=value" per field. A signature or another indirect value is left empty. */
  fields: string[];
  bookmarks: { title: string; pageNumber: number | null }[];
  linkCount: number;
  attachmentCount: number;
}

export const readPdfFeatures = memoizeByPdf((pdf): PdfFeatures => {
  const options = [
    '--json=2',
    ...['attachments', 'outlines', 'pages', 'qpdf'].map((key) => `--json-key=${key}`),
  ];
  const result = runQpdf(pdf, [...options, '--json-key=acroform']);
  // qpdf 11.3 fails to list fields when a page has a null annotation.
  const json = (
    result.status === QPDF_ERROR_STATUS ? runQpdf(pdf, options) : result
  ).stdout.toString();
  // The last section holds every object. It is only searched, which is faster than parsing it.
  const [summaryJson, objectsJson] = json.split(',\n  "qpdf": [');
  const { acroform, attachments, outlines, pages } = qpdfJsonSchema.parse(
    JSON.parse(`${summaryJson}}`),
  );
  const fields = acroform.fields.map(
    ({ fullname, fieldtype, value }) =>
      `${fullname}=${fieldtype === '/Sig' ? '' : JSON.stringify(value).replace(REFERENCE_PATTERN, '')}`,
  );
  return {
    fields: uniq(fields).sort(),
    bookmarks: flattenOutline(
      outlines,
      pages.map(({ object }) => object),
    ),
    linkCount: objectsJson.split('"/Subtype": "/Link"').length - 1,
    attachmentCount: Object.keys(attachments).length,
  };
});

/** Reports each total of `outputs` that differs from the total of `sources`. */
export function findCountProblems(sources: PdfFeatures[], outputs: PdfFeatures[]): string[] {
  const counters = {
    fieldCount: (features: PdfFeatures) => features.fields.length,
    bookmarkCount: (features: PdfFeatures) => features.bookmarks.length,
    linkCount: (features: PdfFeatures) => features.linkCount,
    attachmentCount: (features: PdfFeatures) => features.attachmentCount,
  };
  return Object.entries(counters).flatMap(([name, getCount]) => {
    const [expected, actual] = [sumBy(sources, getCount), sumBy(outputs, getCount)];
    return actual === expected ? [] : [`${name} is ${actual}, expected ${expected}`];
  });
}

function flattenOutline(items: OutlineItem[], pageRefs: string[]): PdfFeatures['bookmarks'] {
  return items.flatMap(({ title, dest, kids }) => {
    const pageRef = REFERENCE_PATTERN.exec(JSON.stringify(dest))?.[0] ?? '';
    return [
      { title, pageNumber: pageRefs.indexOf(pageRef) + 1 || null },
      ...flattenOutline(kids, pageRefs),
    ];
  });
}
