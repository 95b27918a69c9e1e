import * as z from 'zod';

import { textContentSchema } from '../annotations/textContent';
import { defineOperation } from '../engine/defineOperation';

/**
 * Renders the appearance that `writeAnnotations` gives a text, from the same inputs, to a
 * transparent PNG. The result is the size of the text's box.
 */
export const renderTextPreview = defineOperation({
  name: 'renderTextPreview',
  thread: 'render',
  optionsSchema: z.object({ annotationId: z.string(), content: textContentSchema }),
  resultSchema: z.object({ widthEm: z.number(), heightEm: z.number() }),
});
