import { noop } from 'es-toolkit';
import { useEffect } from 'react';

import { usePickers } from '../../../components/usePickers';
import { PDF_MIME_TYPE } from '../../../core/files/getMimeType';
import type { LocalFile } from '../../../core/ports/FileStore';
import { useAction } from '../../../hooks/useAction';
import { useRuntime } from '../../../hooks/useRuntime';

interface PickedFile {
  file: LocalFile | undefined;
  pickFile: () => void;
  clearFile: () => void;
}

/** Holds the picker's copy of one PDF, and deletes it when it is no longer shown. */
export function usePickedFile(): PickedFile {
  const pickers = usePickers();
  const { fileStore } = useRuntime().services;
  const { data, mutate, reset } = useAction(() =>
    pickers.pickFiles({ mimeTypes: [PDF_MIME_TYPE], allowsMultiple: false }),
  );
  const file = data?.at(0);
  useEffect(() => {
    if (file) {
      return () => void fileStore.deleteEntry(file.uri).catch(noop);
    }
  }, [file, fileStore]);
  return { file, pickFile: mutate, clearFile: reset };
}
