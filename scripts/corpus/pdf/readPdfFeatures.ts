import { sumBy, uniq } from 'es-toolkit';
import { z } from 'zod';

import type { PdfOnDisk } from './PdfOnDisk';
import { runQpdf } from './qpdf';

const REFERENCE_PATTERN = /\d+ \d+ R/;

const outlineItemSchema = z.object({
  title: z.string(),
  dest: z.unknown(),
  get kids() {
    return z.array(outlineItemSchema);
  },
});

const qpdfJsonSchema = z.object({
  acroform: z.object({
    fields: z.array(z.object({ fullname: z.string(), fieldtype: z.string(), value: z.unknown() })),
  }),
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

export function readPdfFeatures(pdf: PdfOnDisk): PdfFeatures {
  const keys = ['acroform', 'attachments', 'outlines', 'pages', 'qpdf'].map(
    (key) => `--json-key=${key}`,
  );
  const json = runQpdf(pdf, ['--json=2', ...keys]).stdout.toString();
  // qpdf 11.3 copies numbers such as "00.5" into its last section, which is then not valid JSON.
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
}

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
