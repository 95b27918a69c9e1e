import { z } from 'zod';

import { defineOperation } from '../engine/defineOperation';

/** Packs the input files into one ZIP, under safe and unique forms of their names. */
export const createZip = defineOperation({
  name: 'createZip',
  thread: 'job',
  optionsSchema: z.object({}),
  resultSchema: z.object({}),
});
