import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactElement } from 'react';

import { DocumentGate } from '../../components/documents/DocumentGate';
import { GroupedCard } from '../../components/GroupedCard';
import { Row } from '../../components/Row';
import { ChooseSourceScreen } from '../../components/tools/ChooseSourceScreen';
import { PickedFileCard } from '../../components/tools/PickedFileCard';
import { ToolSourceCard } from '../../components/tools/ToolSourceCard';
import { usePickedFile } from '../../components/tools/usePickedFile';
import { useToolSource } from '../../components/tools/useToolSource';
import { splitFileName } from '../../core/files/fileNames';
import { PDF_MIME_TYPE } from '../../core/files/getMimeType';
import { getToolRules } from '../../core/tools/tools';
import { ReportScreen } from './ReportScreen';
import { useDiagnosticsMessages } from './useDiagnosticsMessages';

export function DiagnosticsScreen(): ReactElement {
  const t = useDiagnosticsMessages();
  const source = useToolSource();
  const { file, pickFile, clearFile } = usePickedFile([PDF_MIME_TYPE]);
  const documentId = source.documents.at(0)?.id;

  if (file) {
    return (
      <ReportScreen
        key={file.uri}
        input={{ file }}
        title={splitFileName(file.name).stem}
        onCancel={clearFile}
      >
        <PickedFileCard file={file} onPickFile={pickFile} />
      </ReportScreen>
    );
  }
  if (documentId !== undefined) {
    return (
      <DocumentGate key={documentId} documentId={documentId}>
        {(document) => (
          <ReportScreen
            input={{ document }}
            title={document.title}
            onCancel={() => source.setDocumentIds([])}
          >
            <ToolSourceCard source={source} rules={getToolRules('diagnostics')} />
          </ReportScreen>
        )}
      </DocumentGate>
    );
  }
  return (
    <ChooseSourceScreen toolId="diagnostics" source={source}>
      <GroupedCard>
        <Row
          icon={FolderOpen}
          label={t('chooseFromFiles')}
          description={t('chooseFromFilesDescription')}
          onPress={pickFile}
        />
      </GroupedCard>
    </ChooseSourceScreen>
  );
}
