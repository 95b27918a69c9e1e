import { noop } from 'es-toolkit';
import { useEffect, useState } from 'react';

import { usePickers } from '../../../components/usePickers';
import { getMimeType } from '../../../core/getMimeType';
import type { LocalFile } from '../../../core/ports/FileStore';
import { useAction } from '../../../hooks/useAction';
import { useRuntime } from '../../../hooks/useRuntime';

const SUPPORTED_EXTENSIONS = [
  'docx',
  'docm',
  'dotx',
  'xlsx',
  'xlsm',
  'xltx',
  'pptx',
  'pptm',
  'ppsx',
  'potx',
];
// These can be picked too: an explanation helps more than a greyed-out file.
const EXPLAINED_EXTENSIONS = ['doc', 'xls', 'ppt', 'odt', 'ods', 'odp', 'rtf'];
const MIME_TYPES = [...SUPPORTED_EXTENSIONS, ...EXPLAINED_EXTENSIONS].map((extension) =>
  getMimeType(`file.${extension}`),
);

/** Holds the picker's copy of a file, and deletes it when it is replaced or the screen closes. */
export function usePickedOfficeFile(): { pickedFile: LocalFile | undefined; pickFile: () => void } {
  const { fileStore } = useRuntime().services;
  const pickers = usePickers();
  const [pickedFile, setPickedFile] = useState<LocalFile>();
  const pick = useAction(async () => {
    const files = await pickers.pickFiles({ mimeTypes: MIME_TYPES, allowsMultiple: false });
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
