import FilePlus from 'lucide-react-native/icons/file-plus';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { PickedFileCard } from '../../components/tools/PickedFileCard';
import { ToolScreen } from '../../components/tools/ToolScreen';
import { ToolStartScreen } from '../../components/tools/ToolStartScreen';
import { usePickedFile } from '../../components/tools/usePickedFile';
import { useToolSource } from '../../components/tools/useToolSource';
import { OFFICE_MIME_TYPES } from '../../core/files/officeMimeTypes';
import type { LocalFile } from '../../core/ports/FileStore';
import { useDefaultPageSize } from '../../hooks/useDefaultPageSize';
import { officeToPdfTool } from '../../use-cases/office/officeToPdfTool';
import { OmissionList } from './components/OmissionList';
import { useOfficeMessages } from './useOfficeMessages';

interface OfficeToPdfScreenProps {
  /** A file from another app. Any link can name one, so this screen never deletes it. */
  sharedFile: LocalFile | undefined;
}

export function OfficeToPdfScreen({ sharedFile }: OfficeToPdfScreenProps): ReactElement {
  const t = useOfficeMessages();
  const source = useToolSource();
  const { file = sharedFile, pickFile } = usePickedFile(OFFICE_MIME_TYPES);
  const pageSize = useDefaultPageSize();

  if (!file) {
    const chooseButton = <Button icon={FilePlus} label={t('chooseFile')} onPress={pickFile} />;
    return <ToolStartScreen toolId="officeToPdf" footer={chooseButton} />;
  }

  const defaultPaperSize = pageSize === 'fit' ? 'a4' : pageSize;
  const omissionLabels = {
    picture: t('picture'),
    chart: t('chart'),
    diagram: t('diagram'),
    object: t('object'),
    chartDetail: t('chartDetail'),
    formatting: t('formatting'),
  };
  return (
    <ToolScreen
      tool={officeToPdfTool}
      source={source}
      options={{ file, defaultPaperSize, omissionLabels }}
      renderResult={({ documents, details: { omissions } }) =>
        omissions.length > 0 && <OmissionList documentId={documents[0].id} omissions={omissions} />
      }
    >
      <PickedFileCard file={file} footnote={t('explanation')} onPickFile={pickFile} />
    </ToolScreen>
  );
}
