import FileIcon from 'lucide-react-native/icons/file';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { DocumentGate } from '../../components/documents/DocumentGate';
import { GroupedCard } from '../../components/GroupedCard';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { ScrollScreen } from '../../components/Screen';
import { ToolIntroduction } from '../../components/tools/ToolIntroduction';
import { ToolSourceCard } from '../../components/tools/ToolSourceCard';
import { useToolMessages } from '../../components/tools/useToolMessages';
import { useToolNames } from '../../components/tools/useToolNames';
import { useToolSource } from '../../components/tools/useToolSource';
import { splitFileName } from '../../core/files/fileNames';
import { getToolRules } from '../../core/tools/tools';
import { useFormatters } from '../../i18n/useFormatters';
import { usePickedFile } from './data/usePickedFile';
import { ReportScreen } from './ReportScreen';
import { useDiagnosticsMessages } from './useDiagnosticsMessages';

export function DiagnosticsScreen(): ReactElement {
  const t = useDiagnosticsMessages();
  const toolMessages = useToolMessages();
  const toolNames = useToolNames();
  const { formatBytes } = useFormatters();
  const source = useToolSource();
  const { file, pickFile, clearFile } = usePickedFile();
  const documentId = source.documents.at(0)?.id;
  const sourceCard = <ToolSourceCard source={source} rules={getToolRules('diagnostics')} />;

  if (file) {
    const removeButton = (
      <IconButton variant="plain" icon={X} label={t('removeFile')} onPress={clearFile} />
    );
    return (
      <ReportScreen input={{ file }} title={splitFileName(file.name).stem} onCancel={clearFile}>
        <GroupedCard caption={toolMessages('source')}>
          <Row
            icon={FileIcon}
            label={file.name}
            description={formatBytes(file.sizeBytes)}
            trailing={removeButton}
          />
        </GroupedCard>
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
            {sourceCard}
          </ReportScreen>
        )}
      </DocumentGate>
    );
  }
  return (
    <ScrollScreen title={toolNames('diagnostics')}>
      {sourceCard}
      <GroupedCard>
        <Row
          icon={FolderOpen}
          label={t('chooseFromFiles')}
          description={t('chooseFromFilesDescription')}
          onPress={pickFile}
        />
      </GroupedCard>
      <ToolIntroduction toolId="diagnostics" message={t('introduction')} />
    </ScrollScreen>
  );
}
