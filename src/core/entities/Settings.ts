import { z } from 'zod';

export const LIBRARY_SORT_KEYS = ['updatedAt', 'createdAt', 'title', 'sizeBytes'] as const;

export const settingsSchema = z.object({
  theme: z.enum(['dark', 'light', 'system']).default('dark'),
  language: z.enum(['system', 'en', 'es']).default('system'),
  libraryLayout: z.enum(['grid', 'list']).default('grid'),
  librarySortKey: z.enum(LIBRARY_SORT_KEYS).default('updatedAt'),
});

export type Settings = z.infer<typeof settingsSchema>;
