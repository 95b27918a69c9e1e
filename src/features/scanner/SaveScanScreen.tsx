import FolderIcon from 'lucide-react-native/icons/folder';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '../../components/Button';
import { useDocumentMessages } from '../../components/documents/useDocumentMessages';
import { SelectRow } from '../../components/form/SelectRow';
import { GroupedCard } from '../../components/GroupedCard';
import { playSuccessHaptic } from '../../components/haptics';
import { Notice } from '../../components/Notice';
import { OcrLanguageRow } from '../../components/scanning/OcrLanguageRow';
import { PageSizeRow } from '../../components/scanning/PageSizeRow';
import { TitleField } from '../../components/scanning/TitleField';
import { useDatedTitle } from '../../components/scanning/useDatedTitle';
import { ScrollScreen } from '../../components/Screen';
import { TaskProgress } from '../../components/tools/TaskProgress';
import { useCancellableTask } from '../../hooks/useCancellableTask';
import { useFolders } from '../../hooks/useFolders';
import { useRuntime } from '../../hooks/useRuntime';
import { useErrorMessage } from '../../i18n/useErrorMessage';
import { saveScan, type ScanDetails } from '../../use-cases/scanning/saveScan';
import { RecognitionProgress } from './components/RecognitionProgress';
import { ScanPageStrip } from './components/ScanPageStrip';
import { useScanDraft } from './data/useScanDraft';
import { openReview } from './openReview';
import { useScannerMessages } from './useScannerMessages';

export function SaveScanScreen(): ReactElement {
  const t = useScannerMessages();
  const documentMessages = useDocumentMessages();
  const getErrorMessage = useErrorMessage();
  const runtime = useRuntime();
  const folders = useFolders();
  const { pages, pageSize, updateDetails, ...draft } = useScanDraft();
  const defaultTitle = useDatedTitle(t('titlePrefix'));
  const [title, setTitle] = useState(draft.title ?? defaultTitle);
  const folderId = folders.find(({ id }) => id === draft.folderId)?.id ?? null;

  const job = useCancellableTask(async (details: ScanDetails, controls) => {
    const document = await saveScan(runtime, details, controls);
    playSuccessHaptic();
    return document;
  });

  if (job.data) {
    return (
      <ScrollScreen title={t('saveScan')}>
        <RecognitionProgress documentId={job.data.id} />
      </ScrollScreen>
    );
  }
  if (job.isPending) {
    return (
      <ScrollScreen title={t('saveScan')}>
        <TaskProgress label={t('creatingPdf')} fraction={job.progress} onCancel={job.cancel} />
      </ScrollScreen>
    );
  }

  function changeTitle(text: string): void {
    setTitle(text);
    updateDetails({ title: text });
  }

  function startSaving(): void {
    Keyboard.dismiss();
    job.start({ title: title.trim() || defaultTitle, folderId, pageSize });
  }

  const footer = (
    <>
      {job.error && <Notice tone="error" message={getErrorMessage(job.error)} />}
      <Button label={t('savePdf')} isDisabled={pages.length === 0} onPress={startSaving} />
    </>
  );
  return (
    <ScrollScreen title={t('saveScan')} footer={footer}>
      <ScanPageStrip onSelect={openReview} />
      <TitleField value={title} defaultTitle={defaultTitle} onChange={changeTitle} />
      <GroupedCard footnote={pages.some((page) => page.idFormat) ? t('trueSizeNote') : undefined}>
        <SelectRow
          icon={FolderIcon}
          label={t('folder')}
          options={[
            { value: null, label: documentMessages('noFolder') },
            ...folders.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={folderId}
          onChange={(value) => updateDetails({ folderId: value })}
        />
        <PageSizeRow value={pageSize} onChange={(value) => updateDetails({ pageSize: value })} />
        <OcrLanguageRow />
      </GroupedCard>
    </ScrollScreen>
  );
}
