import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import FilePlus from 'lucide-react-native/icons/file-plus';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Presentation from 'lucide-react-native/icons/presentation';
import type { ReactElement } from 'react';

import { GroupedCard } from '../../../components/GroupedCard';
import type { IconComponent } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import type { LocalFile } from '../../../core/ports/FileStore';
import { useFormatters } from '../../../i18n/useFormatters';
import { useOfficeMessages } from '../useOfficeMessages';

interface OfficeFileCardProps {
  file: LocalFile | undefined;
  onPickFile: () => void;
}

function getFileIcon(fileName: string): IconComponent {
  if (/\.(xl\w+|ods)$/i.test(fileName)) {
    return FileSpreadsheet;
  }
  return /\.(p[op]\w+|odp)$/i.test(fileName) ? Presentation : FileText;
}

export function OfficeFileCard({ file, onPickFile }: OfficeFileCardProps): ReactElement {
  const t = useOfficeMessages();
  const { formatBytes } = useFormatters();
  return (
    <GroupedCard caption={t('file')} footnote={t('explanation')}>
      {file ? (
        <Row
          icon={getFileIcon(file.name)}
          label={file.name}
          description={formatBytes(file.sizeBytes)}
          trailing={
            <IconButton
              variant="plain"
              icon={ArrowLeftRight}
              label={t('changeFile')}
              onPress={onPickFile}
            />
          }
        />
      ) : (
        <Row
          icon={FilePlus}
          label={t('chooseFile')}
          description={t('formats')}
          onPress={onPickFile}
        />
      )}
    </GroupedCard>
  );
}
