import { sumBy, uniq } from 'es-toolkit';
import { z } from 'zod';

import type { PdfOnDisk } from './PdfOnDisk';
import { runQpdf } from './qpdf';

const outlineItemSchema = z.object({
  title: z.string(),
  destpageposfrom1: z.int().nullable(),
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
});

type OutlineItem = z.infer<typeof outlineItemSchema>;

/** What an edit has to keep besides the look of the pages. */
export interface PdfFeatures {
  /** One "name=value" per field. A signature field has no value here. */
  fields: string[];
  bookmarks: { title: string; pageNumber: number | null }[];
  linkCount: number;
  attachmentCount: number;
}

export function readPdfFeatures(pdf: PdfOnDisk): PdfFeatures {
  const keys = ['acroform', 'attachments', 'outlines', 'qpdf'].map((key) => `--json-key=${key}`);
  const json = runQpdf(pdf, ['--json=2', ...keys]).stdout.toString();
  const { acroform, attachments, outlines } = qpdfJsonSchema.parse(JSON.parse(json));
  const fields = acroform.fields.map(
    ({ fullname, fieldtype, value }) =>
      `${fullname}=${fieldtype === '/Sig' ? '' : JSON.stringify(value)}`,
  );
  return {
    fields: uniq(fields).sort(),
    bookmarks: flattenOutline(outlines),
    linkCount: json.split('"/Subtype": "/Link"').length - 1,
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

function flattenOutline(items: OutlineItem[]): PdfFeatures['bookmarks'] {
  return items.flatMap(({ title, destpageposfrom1, kids }) => [
    { title, pageNumber: destpageposfrom1 },
    ...flattenOutline(kids),
  ]);
}
