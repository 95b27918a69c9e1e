import * as z from 'zod';

import { defineOperation } from '../engine/defineOperation';

/** Writes a copy of one PDF whose fields are read-only, or nothing if no field can be filled. */
export const createReadOnlyCopy = defineOperation({
  name: 'createReadOnlyCopy',
  thread: 'render',
  optionsSchema: z.object({}),
  resultSchema: z.object({}),
});
