import * as z from 'zod';

export const MAX_EXAMPLE_COUNT = 5;

/** What the user can switch on and off. Earlier revisions go with any save. */
export const hiddenDataKindSchema = z.enum([
  'metadata',
  'links',
  'scripts',
  'attachments',
  'hiddenLayers',
]);

export type HiddenDataKind = z.infer<typeof hiddenDataKindSchema>;

export const FINDING_TYPES_BY_KIND = {
  metadata: ['property', 'xmp', 'exif', 'commentAuthor', 'signature', 'privateData', 'thumbnail'],
  links: ['link'],
  scripts: ['script', 'action', 'xfa'],
  attachments: ['attachment'],
  hiddenLayers: ['hiddenLayer'],
  revisions: ['revision'],
} as const satisfies Record<HiddenDataKind | 'revisions', readonly string[]>;

export const findingSchema = z.object({
  type: z.enum(Object.values(FINDING_TYPES_BY_KIND).flat()),
  count: z.int().positive(),
  /** The first few distinct values, such as authors, addresses or file names. */
  examples: z.array(z.string()),
});

export type Finding = z.infer<typeof findingSchema>;
