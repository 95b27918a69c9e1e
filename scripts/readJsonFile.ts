import { readFileSync } from 'node:fs';

import type * as z from 'zod';

export function readJsonFile<Schema extends z.ZodType>(
  filePath: string,
  schema: Schema,
): z.output<Schema> {
  return schema.parse(JSON.parse(readFileSync(filePath, 'utf8')));
}
