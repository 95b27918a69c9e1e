import * as z from 'zod';

import { defineOperation } from '../engine/defineOperation';
import { sizeSchema } from '../geometry/shapes';
import { permissionsSchema } from '../protection/protection';

const problemSchema = z.object({
  kind: z.enum([
    'brokenCrossReference',
    'dataBeforeHeader',
    'invalidSyntax',
    'misplacedObject',
    'missingEndMarker',
    'missingHeader',
    'missingObject',
    'missingPages',
    'noPages',
    'oversizedStream',
    'truncatedStream',
    'undecodableStream',
    'unsupportedEncryption',
    'wrongStreamLength',
  ]),
  /** A warning is an irregularity that the standard or every reader tolerates. */
  severity: z.enum(['error', 'warning']),
  objectNumber: z.number().optional(),
  /** In bytes from the "%PDF-" header. */
  offset: z.number().optional(),
});

const fontSchema = z.object({
  /** With its subset tag. Empty for a font without a name. */
  name: z.string(),
  type: z.enum([
    'Type 1',
    'Type 1C',
    'Type 3',
    'TrueType',
    'CID Type 0',
    'CID Type 0C',
    'CID TrueType',
  ]),
  isEmbedded: z.boolean(),
  isSubset: z.boolean(),
  pageIndexes: z.array(z.int()),
});

export const spaceCategorySchema = z.enum([
  'images',
  'fonts',
  'content',
  'attachments',
  'metadata',
  'other',
]);

const structureSchema = z.object({
  version: z.string(),
  producer: z.string(),
  creator: z.string(),
  pageCount: z.int(),
  /** As displayed, in points. */
  pageSizes: z.array(sizeSchema.extend({ pageIndexes: z.array(z.int()) })),
  encryption: z
    .object({
      cipher: z.string(),
      needsPassword: z.boolean(),
      withheldPermissions: z.array(permissionsSchema.keyof()),
    })
    .nullable(),
  fieldCount: z.int(),
  hasXfa: z.boolean(),
  signatureCount: z.int(),
  layerCount: z.int(),
  isTagged: z.boolean(),
  revisionCount: z.int(),
  bytesByCategory: z.record(spaceCategorySchema, z.int()),
});

/** Reports on one PDF, however damaged. It fails only for a file that is locked or no PDF. */
export const diagnoseDocument = defineOperation({
  name: 'diagnoseDocument',
  thread: 'job',
  optionsSchema: z.object({}),
  resultSchema: z.object({
    /** Errors first. */
    problems: z.array(problemSchema),
    /** Of all problems, of which `problems` may hold only the first ones. */
    errorCount: z.int(),
    warningCount: z.int(),
    fonts: z.array(fontSchema),
    /** Null when the file has no readable page tree. */
    structure: structureSchema.nullable(),
  }),
});

export type Diagnosis = z.infer<typeof diagnoseDocument.resultSchema>;
export type PdfProblem = z.infer<typeof problemSchema>;
export type FontUsage = z.infer<typeof fontSchema>;
export type PdfStructure = z.infer<typeof structureSchema>;
export type SpaceCategory = z.infer<typeof spaceCategorySchema>;
