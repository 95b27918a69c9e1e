import type { UseMutationResult } from '@tanstack/react-query';

import type { Document } from '../../core/entities/Document';
import { PDF_MIME_TYPE } from '../../core/getMimeType';
import type { LocalFile } from '../../core/ports/FileStore';
import { useAction } from '../../hooks/useAction';
import { useCommonMessages } from '../../i18n/useCommonMessages';
import { useErrorMessage } from '../../i18n/useErrorMessage';
import { importDocuments, type ImportFailure } from '../../use-cases/documents/importDocuments';
import { Button } from '../Button';
import { GroupedCard } from '../GroupedCard';
import { Row } from '../Row';
import { useOpenSheet } from '../sheets/SheetProvider';
import { usePickers } from '../usePickers';
import { useDocumentMessages } from './useDocumentMessages';

interface ImportRequest {
  folderId?: string;
  /** Defaults to the files that the user picks. */
  files?: LocalFile[];
}

/** Imports PDFs and explains each file that could not be imported. */
export function useImportFiles(): UseMutationResult<Document[], Error, ImportRequest> {
  const t = useDocumentMessages();
  const common = useCommonMessages();
  const getErrorMessage = useErrorMessage();
  const pickers = usePickers();
  const openSheet = useOpenSheet();

  function showFailures(failures: ImportFailure[]): void {
    void openSheet({
      title: t('importFailed', { count: failures.length }),
      render: (close) => (
        <>
          <GroupedCard>
            {failures.map(({ fileName, error }, index) => (
              <Row key={index} label={fileName} description={getErrorMessage(error)} />
            ))}
          </GroupedCard>
          <Button label={common('ok')} onPress={close} />
        </>
      ),
    });
  }

  return useAction(async (runtime, request: ImportRequest) => {
    const pickerOptions = { mimeTypes: [PDF_MIME_TYPE], allowsMultiple: true };
    const files = request.files ?? (await pickers.pickFiles(pickerOptions));
    const { documents, failures } = await importDocuments(runtime, files, request.folderId);
    if (failures.length > 0) {
      showFailures(failures);
    }
    return documents;
  });
}
