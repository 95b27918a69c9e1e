import { uniqBy } from 'es-toolkit';

import { MAX_TAG_LENGTH, type Document } from '../entities/Document';
import type { Settings } from '../entities/Settings';
import { toSingleLine } from '../text/toSingleLine';

// Numeric, so that "Page 2" comes before "Page 10".
const COLLATOR = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });

export interface LibraryFilter {
  folderId?: string;
  tag?: string;
}

export function filterDocuments(
  documents: readonly Document[],
  { folderId, tag }: LibraryFilter,
): Document[] {
  return documents
    .filter((document) => folderId === undefined || document.folderId === folderId)
    .filter((document) => tag === undefined || includesTag(document.tags, tag));
}

/** Titles ascend. Dates and sizes descend, and titles order the documents of one batch. */
export function sortDocuments(
  documents: readonly Document[],
  sortKey: Settings['librarySortKey'],
): Document[] {
  return [...documents].sort((first, second) => {
    if (sortKey === 'title' || first[sortKey] === second[sortKey]) {
      return COLLATOR.compare(first.title, second.title);
    }
    return first[sortKey] < second[sortKey] ? 1 : -1;
  });
}

/** Returns the tags in use, in alphabetical order. */
export function listTags(documents: readonly Document[]): string[] {
  const tags = new Set(documents.flatMap((document) => document.tags));
  return normalizeTags([...tags]).sort((first, second) => COLLATOR.compare(first, second));
}

export function includesTag(tags: string[], tag: string): boolean {
  return tags.some((candidate) => candidate.toLowerCase() === tag.toLowerCase());
}

/** Trims tags, and drops empty ones and repeats that differ only in case. */
export function normalizeTags(tags: string[]): string[] {
  const trimmedTags = tags.map((tag) => toSingleLine(tag.replace(/^\s*#/, ''), MAX_TAG_LENGTH));
  return uniqBy(trimmedTags, (tag) => tag.toLowerCase()).filter((tag) => tag !== '');
}
