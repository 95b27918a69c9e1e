import * as z from 'zod';

export const MAX_FOLDER_NAME_LENGTH = 60;

export const folderSchema = z.object({
  id: z.string(),
  name: z.string().trim().min(1).max(MAX_FOLDER_NAME_LENGTH),
  createdAt: z.iso.datetime(),
  sortIndex: z.int(),
});

export type Folder = z.infer<typeof folderSchema>;

/** Returns the `sortIndex` that puts a new folder after all of `folders`. */
export function getNextSortIndex(folders: readonly Folder[]): number {
  return Math.max(-1, ...folders.map(({ sortIndex }) => sortIndex)) + 1;
}
