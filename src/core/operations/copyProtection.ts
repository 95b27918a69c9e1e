import * as z from 'zod';

import { defineOperation } from '../engine/defineOperation';

/** Saves the second input with the passwords and permissions of the first. */
export const copyProtection = defineOperation({
  name: 'copyProtection',
  thread: 'job',
  optionsSchema: z.object({}),
  resultSchema: z.object({}),
});
