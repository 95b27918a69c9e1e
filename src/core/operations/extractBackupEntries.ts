import * as z from 'zod';

import { defineOperation } from '../engine/defineOperation';

/** Writes one output per entry path, in order. Throws `damagedBackup` for a wrong CRC-32. */
export const extractBackupEntries = defineOperation({
  name: 'extractBackupEntries',
  thread: 'job',
  optionsSchema: z.object({ entryPaths: z.array(z.string()) }),
  resultSchema: z.object({}),
});
