import * as z from 'zod';

import { defineOperation } from '../engine/defineOperation';

/** Returns the unsigned CRC-32 of each input file, as a ZIP directory would list it. */
export const computeChecksums = defineOperation({
  name: 'computeChecksums',
  thread: 'job',
  optionsSchema: z.object({}),
  resultSchema: z.object({ checksums: z.array(z.int()) }),
});
