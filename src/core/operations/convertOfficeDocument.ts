import * as z from 'zod';

import { defineOperation } from '../engine/defineOperation';

/** A chart with a `chartDetail` omission and cells with a `formatting` one are drawn in part. */
export const omissionKindSchema = z.enum([
  'picture',
  'chart',
  'diagram',
  'object',
  'chartDetail',
  'formatting',
]);

const omissionSchema = z.object({ kind: omissionKindSchema, pageIndex: z.int() });

export type OmissionKind = z.infer<typeof omissionKindSchema>;

/** An object that could not be drawn. A labelled frame takes its position on the page. */
export type Omission = z.infer<typeof omissionSchema>;

/**
 * Renders one docx, xlsx or pptx file to paginated, static HTML for `Printer`. A print job has one
 * page size, so there is one output file for each run of pages of the same size.
 */
export const convertOfficeDocument = defineOperation({
  name: 'convertOfficeDocument',
  thread: 'page',
  optionsSchema: z.object({
    /** The paper of a document or sheet that states none. */
    defaultPaperSize: z.enum(['a4', 'letter', 'legal']).default('a4'),
    /** The text inside the frame of each kind of omission. */
    omissionLabels: z.record(omissionKindSchema, z.string()).default({
      picture: 'Picture not converted',
      chart: 'Chart not converted',
      diagram: 'Diagram not converted',
      object: 'Object not converted',
      chartDetail: 'Chart details not converted',
      formatting: 'Conditional format not applied',
    }),
  }),
  resultSchema: z.object({
    /** One entry per output file. */
    printJobs: z.array(z.object({ widthPt: z.int(), heightPt: z.int(), pageCount: z.int() })),
    omissions: z.array(omissionSchema),
  }),
});

export type OfficeOptions = z.output<typeof convertOfficeDocument.optionsSchema>;
export type OfficeResult = z.output<typeof convertOfficeDocument.resultSchema>;
