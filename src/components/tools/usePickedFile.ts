import { useEffect, useState } from 'react';

import type { LocalFile } from '../../core/ports/FileStore';
import { useAction } from '../../hooks/useAction';
import { useRuntime } from '../../hooks/useRuntime';
import { deleteFiles } from '../../use-cases/deleteFiles';
import { usePickers } from '../usePickers';

interface PickedFile {
  file: LocalFile | undefined;
  /** Keeps the current file when the user dismisses the picker. */
  pickFile: () => void;
  clearFile: () => void;
}

/** Holds the picker's copy of one file, and deletes it when it is replaced or the screen closes. */
export function usePickedFile(mimeTypes: string[]): PickedFile {
  const runtime = useRuntime();
  const pickers = usePickers();
  const [file, setFile] = useState<LocalFile>();
  const picking = useAction(async () => {
    const files = await pickers.pickFiles({ mimeTypes, allowsMultiple: false });
    setFile((previousFile) => files.at(0) ?? previousFile);
  });

  useEffect(() => {
    if (file) {
      return () => void deleteFiles(runtime, [file]);
    }
  }, [file, runtime]);

  return { file, pickFile: picking.mutate, clearFile: () => setFile(undefined) };
}
