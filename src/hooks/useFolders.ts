import { sortBy } from 'es-toolkit';

import type { Folder } from '../core/entities/Folder';
import { useObservable } from './useObservable';
import { useRuntime } from './useRuntime';

export function useFolders(): Folder[] {
  return sortBy(useObservable(useRuntime().storage.folders.records), ['sortIndex']);
}
