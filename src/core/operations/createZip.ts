import * as z from 'zod';

import { defineOperation } from '../engine/defineOperation';

/** Packs the input files into one ZIP. Neither they nor the ZIP have to fit in memory. */
export const createZip = defineOperation({
  name: 'createZip',
  thread: 'job',
  optionsSchema: z.object({
    /** One per input file. Defaults to safe and unique forms of their names. */
    entryPaths: z.array(z.string()).optional(),
  }),
  resultSchema: z.object({}),
});
