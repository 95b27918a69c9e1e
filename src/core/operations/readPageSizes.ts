import * as z from 'zod';

import { defineOperation } from '../engine/defineOperation';
import { sizeSchema } from '../geometry/shapes';

/** Returns the size of each page of one PDF, in view space. */
export const readPageSizes = defineOperation({
  name: 'readPageSizes',
  thread: 'job',
  optionsSchema: z.object({}),
  resultSchema: z.object({ pageSizes: z.array(sizeSchema) }),
});
