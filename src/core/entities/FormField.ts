import * as z from 'zod';

import { rectSchema, sizeSchema } from '../geometry/shapes';

/** Text, or the selected option's value; '' for none. A multiple-selection list has an array. */
export const fieldValueSchema = z.union([z.string(), z.array(z.string())]);

const fieldOptionSchema = z.object({ value: z.string(), label: z.string() });

/** In view space. */
const fieldLocationSchema = z.object({
  pageIndex: z.int(),
  pageSize: sizeSchema,
  rect: rectSchema,
});

export const formFieldSchema = z.object({
  /** The fully qualified name, unique in the document. */
  name: z.string(),
  type: z.enum(['text', 'checkbox', 'radio', 'dropdown', 'list', 'signature', 'button']),
  value: fieldValueSchema,
  options: z.array(fieldOptionSchema),
  label: z.string(),
  /** The part of a long tooltip that precedes the label, or ''. */
  instructions: z.string(),
  /** The nearest heading printed above the field, or ''. */
  heading: z.string(),
  /** Null for a field that readers do not show. */
  location: fieldLocationSchema.nullable(),
  isReadOnly: z.boolean(),
  isRequired: z.boolean(),
  isMultiline: z.boolean(),
  isPassword: z.boolean(),
  isNumeric: z.boolean(),
  /** Whether a dropdown also takes text that is not among its options. */
  acceptsCustomText: z.boolean(),
  maxLength: z.int().nullable(),
  /** In Acrobat's notation, such as "mm/dd/yyyy". */
  dateFormat: z.string().nullable(),
  /** At most one of the checkboxes that share this name is checked. */
  exclusiveGroup: z.string().nullable(),
});

export type FieldValue = z.infer<typeof fieldValueSchema>;
export type FieldOption = z.infer<typeof fieldOptionSchema>;
export type FieldLocation = z.infer<typeof fieldLocationSchema>;
export type FormField = z.infer<typeof formFieldSchema>;
export type FieldType = FormField['type'];
