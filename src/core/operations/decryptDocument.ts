import * as z from 'zod';

import { defineOperation } from '../engine/defineOperation';

/** Removes protection. Needs the owner password, unless the file restricts nothing. */
export const decryptDocument = defineOperation({
  name: 'decryptDocument',
  thread: 'job',
  optionsSchema: z.object({}),
  resultSchema: z.object({}),
});
