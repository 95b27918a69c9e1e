import { useImportFiles } from '../../../components/documents/useImportFiles';
import { GroupedCard } from '../../../components/GroupedCard';
import { Row } from '../../../components/Row';
import { useDialogs } from '../../../components/sheets/useDialogs';
import { showToast } from '../../../components/Toasts';
import { AppError, throwIfCancelled } from '../../../core/AppError';
import type { Document } from '../../../core/entities/Document';
import type { ExtractionFailure } from '../../../core/operations/extractEmbeddedResources';
import type { LocalFile } from '../../../core/ports/FileStore';
import { useCancellableTask, type CancellableTask } from '../../../hooks/useCancellableTask';
import { useRuntime } from '../../../hooks/useRuntime';
import { useErrorMessage } from '../../../i18n/useErrorMessage';
import { deleteFiles } from '../../../use-cases/deleteFiles';
import { shareFiles } from '../../../use-cases/sharing/shareFiles';
import { extractTool, type ResourceSelection } from '../../../use-cases/tools/extractTool';
import { runToolJob } from '../../../use-cases/tools/runToolJob';
import { useExtractMessages } from '../useExtractMessages';

const MAX_LISTED_FAILURE_COUNT = 20;

interface ExtractionRequest {
  selection: ResourceSelection;
  destination: 'shareSheet' | 'library';
}

export type Extraction = CancellableTask<ExtractionRequest, void>;

export function useExtraction(document: Document): Extraction {
  const t = useExtractMessages();
  const getErrorMessage = useErrorMessage();
  const runtime = useRuntime();
  const dialogs = useDialogs();
  const importFiles = useImportFiles();

  function showFailures(failures: ExtractionFailure[]): void {
    void dialogs.openSheet({
      title: t('skipped', { count: failures.length }),
      render: () => (
        <GroupedCard>
          {failures.slice(0, MAX_LISTED_FAILURE_COUNT).map(({ fileName, error }) => (
            <Row
              key={fileName}
              label={fileName}
              description={getErrorMessage(new AppError(error.code, fileName, error.details))}
            />
          ))}
        </GroupedCard>
      ),
    });
  }

  async function addToLibrary(files: LocalFile[]): Promise<void> {
    const folderId = document.folderId ?? undefined;
    for (const { title } of await importFiles.mutateAsync({ files, folderId })) {
      showToast(t('addedToLibrary', { title }));
    }
  }

  return useCancellableTask(async ({ selection, destination }: ExtractionRequest, controls) => {
    const request = { inputIds: [document.id], options: selection, ...controls };
    const { exportedFiles, details: failures } = await runToolJob(runtime, extractTool, request);
    try {
      throwIfCancelled(controls.signal);
      await (destination === 'shareSheet'
        ? shareFiles(runtime, exportedFiles, document.title)
        : addToLibrary(exportedFiles));
    } finally {
      await deleteFiles(runtime, exportedFiles);
    }
    if (failures.length > 0) {
      showFailures(failures);
    }
  });
}
