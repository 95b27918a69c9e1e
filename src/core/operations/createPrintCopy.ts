import * as z from 'zod';

import { defineOperation } from '../engine/defineOperation';

/** Writes an unencrypted copy for the system's print service, if the file permits printing. */
export const createPrintCopy = defineOperation({
  name: 'createPrintCopy',
  thread: 'job',
  optionsSchema: z.object({}),
  resultSchema: z.object({}),
});
