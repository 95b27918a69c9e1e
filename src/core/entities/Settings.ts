import * as z from 'zod';

import { ocrLanguageSchema } from '../ocr/ocrLanguages';
import { pageSizeSchema } from '../scan/pageLayout';

export const LIBRARY_SORT_KEYS = ['updatedAt', 'createdAt', 'title', 'sizeBytes'] as const;

export const settingsSchema = z.object({
  theme: z.enum(['dark', 'light', 'system']).default('dark'),
  language: z.enum(['system', 'en', 'es']).default('system'),
  libraryLayout: z.enum(['grid', 'list']).default('grid'),
  librarySortKey: z.enum(LIBRARY_SORT_KEYS).default('updatedAt'),

  // Backup
  lastBackupAt: z.iso.datetime().nullable().default(null),
  backupReminderDismissedAt: z.iso.datetime().nullable().default(null),

  // Scanning. Null follows the system's locale.
  defaultPageSize: pageSizeSchema.nullable().default(null),
  ocrLanguage: ocrLanguageSchema.nullable().default(null),
  showsLiveEdges: z.boolean().default(true),
});

export type Settings = z.infer<typeof settingsSchema>;
