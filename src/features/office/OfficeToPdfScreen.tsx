import type { ReactElement } from 'react';

import { ToolScreen } from '../../components/tools/ToolScreen';
import { useToolNames } from '../../components/tools/useToolNames';
import { useToolSource } from '../../components/tools/useToolSource';
import type { LocalFile } from '../../core/ports/FileStore';
import { useDefaultPageSize } from '../../hooks/useDefaultPageSize';
import { officeToPdfTool } from '../../use-cases/office/officeToPdfTool';
import { OfficeFileCard } from './components/OfficeFileCard';
import { OmissionList } from './components/OmissionList';
import { usePickedOfficeFile } from './data/usePickedOfficeFile';
import { useOfficeMessages } from './useOfficeMessages';

interface OfficeToPdfScreenProps {
  /** A file from another app. Any link can name one, so this screen never deletes it. */
  sharedFile: LocalFile | undefined;
}

export function OfficeToPdfScreen({ sharedFile }: OfficeToPdfScreenProps): ReactElement {
  const t = useOfficeMessages();
  const getToolName = useToolNames();
  const source = useToolSource();
  const { pickedFile, pickFile } = usePickedOfficeFile();
  const file = pickedFile ?? sharedFile;
  const pageSize = useDefaultPageSize();
  const defaultPaperSize = pageSize === 'fit' ? 'a4' : pageSize;
  const omissionLabels = {
    picture: t('picture'),
    chart: t('chart'),
    diagram: t('diagram'),
    object: t('object'),
  };
  return (
    <ToolScreen
      // Another file clears the error of the one before.
      key={file?.uri}
      tool={officeToPdfTool}
      title={getToolName('officeToPdf')}
      source={source}
      options={file && { file, defaultPaperSize, omissionLabels }}
      renderResult={({ documents, details: { omissions } }) =>
        omissions.length > 0 && <OmissionList documentId={documents[0].id} omissions={omissions} />
      }
    >
      <OfficeFileCard file={file} onPickFile={pickFile} />
    </ToolScreen>
  );
}
