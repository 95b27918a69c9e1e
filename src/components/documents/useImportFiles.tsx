import type { UseMutationResult } from '@tanstack/react-query';

import type { Document } from '../../core/entities/Document';
import { PDF_MIME_TYPE } from '../../core/files/getMimeType';
import type { LocalFile } from '../../core/ports/FileStore';
import { useAction } from '../../hooks/useAction';
import { importDocuments } from '../../use-cases/documents/importDocuments';
import { usePickers } from '../usePickers';
import { useShowImportFailures } from './useShowImportFailures';

interface ImportRequest {
  folderId?: string;
  /** Defaults to the files that the user picks. */
  files?: LocalFile[];
}

/** Imports PDFs and explains each file that could not be imported. */
export function useImportFiles(): UseMutationResult<Document[], Error, ImportRequest> {
  const pickers = usePickers();
  const showFailures = useShowImportFailures();

  return useAction(async (runtime, request: ImportRequest) => {
    const pickerOptions = { mimeTypes: [PDF_MIME_TYPE], allowsMultiple: true };
    const files = request.files ?? (await pickers.pickFiles(pickerOptions));
    const { documents, failures } = await importDocuments(runtime, files, request.folderId);
    showFailures(failures);
    return documents;
  });
}
