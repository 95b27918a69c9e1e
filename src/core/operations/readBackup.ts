import * as z from 'zod';

import { defineOperation } from '../engine/defineOperation';

/** Reads a backup's manifest and ZIP directory. Throws `notBackup` or `damagedBackup`. */
export const readBackup = defineOperation({
  name: 'readBackup',
  thread: 'job',
  optionsSchema: z.object({}),
  resultSchema: z.object({
    manifestText: z.string(),
    entries: z.array(z.object({ entryPath: z.string(), sizeBytes: z.int(), crc32: z.int() })),
  }),
});
