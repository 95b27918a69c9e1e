import { attempt } from 'es-toolkit';
import * as z from 'zod';

import type { LocalFile } from '../../../core/ports/FileStore';

const photosSchema = z.array(z.object({ uri: z.string(), name: z.string(), sizeBytes: z.int() }));

/** Returns no photos for a route parameter that is missing or malformed. */
export function parseSharedPhotos(parameter = ''): LocalFile[] {
  const [, json] = attempt((): unknown => JSON.parse(parameter));
  return photosSchema.safeParse(json).data ?? [];
}
