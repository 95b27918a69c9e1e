import { noop } from 'es-toolkit';
import { useEffect, useState } from 'react';

import { usePickers } from '../../../components/usePickers';
import { OFFICE_MIME_TYPES } from '../../../core/files/officeMimeTypes';
import type { LocalFile } from '../../../core/ports/FileStore';
import { useAction } from '../../../hooks/useAction';
import { useRuntime } from '../../../hooks/useRuntime';

/** Holds the picker's copy of a file, and deletes it when it is replaced or the screen closes. */
export function usePickedOfficeFile(): { pickedFile: LocalFile | undefined; pickFile: () => void } {
  const { fileStore } = useRuntime().services;
  const pickers = usePickers();
  const [pickedFile, setPickedFile] = useState<LocalFile>();
  const pick = useAction(async () => {
    const files = await pickers.pickFiles({ mimeTypes: OFFICE_MIME_TYPES, allowsMultiple: false });
    setPickedFile((previousFile) => files.at(0) ?? previousFile);
  });

  useEffect(
    () => () => {
      if (pickedFile) {
        fileStore.deleteEntry(pickedFile.uri).catch(noop);
      }
    },
    [fileStore, pickedFile],
  );
  return { pickedFile, pickFile: () => pick.mutate() };
}
