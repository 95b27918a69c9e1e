import * as z from 'zod';

import { defineOperation } from '../engine/defineOperation';
import { MAX_PAGE_RANGES_LENGTH } from '../pages/listSplitParts';

/** Writes one PDF per page, or per page range. */
export const splitDocument = defineOperation({
  name: 'splitDocument',
  thread: 'job',
  optionsSchema: z.object({
    /** As people type them: "1-3, 7, 9-". */
    pageRanges: z.string().max(MAX_PAGE_RANGES_LENGTH).optional(),
  }),
  resultSchema: z.object({
    /** One per output file. */
    parts: z.array(z.object({ firstPageIndex: z.int(), pageCount: z.int() })),
  }),
});
