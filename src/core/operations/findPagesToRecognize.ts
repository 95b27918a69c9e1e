import * as z from 'zod';

import { defineOperation } from '../engine/defineOperation';

/** Lists the pages of one PDF that may show text which is not in their text layer. */
export const findPagesToRecognize = defineOperation({
  name: 'findPagesToRecognize',
  thread: 'job',
  optionsSchema: z.object({}),
  resultSchema: z.object({
    /** `aspectRatio` is the displayed width over the height. */
    pages: z.array(z.object({ pageIndex: z.int(), aspectRatio: z.number() })),
  }),
});

export type PageToRecognize = z.infer<typeof findPagesToRecognize.resultSchema>['pages'][number];
