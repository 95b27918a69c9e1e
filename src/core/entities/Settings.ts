import { z } from 'zod';

export const settingsSchema = z.object({
  theme: z.enum(['dark', 'light', 'system']).default('dark'),
  language: z.enum(['system', 'en', 'es']).default('system'),
  libraryLayout: z.enum(['grid', 'list']).default('grid'),
  librarySortKey: z.enum(['updatedAt', 'createdAt', 'title', 'sizeBytes']).default('updatedAt'),
});

export type Settings = z.infer<typeof settingsSchema>;
