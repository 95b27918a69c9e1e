import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { includesTag, type LibraryFilter } from '../../../core/library/libraryFilter';
import { useFolders } from '../../../hooks/useFolders';
import { useLibraryDocuments } from './useLibraryDocuments';

/** The folder is a route parameter, so that other screens can open the Library at a folder. */
export function useLibraryFilter(): [LibraryFilter, (filter: LibraryFilter) => void] {
  const { folderId } = useLocalSearchParams<{ folderId?: string }>();
  const [tag, setTag] = useState<string>();
  const documents = useLibraryDocuments();

  // A folder or tag that no longer exists must not hide every document.
  const filter = {
    folderId: useFolders().find(({ id }) => id === folderId)?.id,
    tag: tag && documents.some(({ tags }) => includesTag(tags, tag)) ? tag : undefined,
  };
  function setFilter(nextFilter: LibraryFilter): void {
    router.setParams({ folderId: nextFilter.folderId });
    setTag(nextFilter.tag);
  }
  return [filter, setFilter];
}
