import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactElement } from 'react';

import type { LocalFile } from '../../../core/ports/FileStore';
import { useAction } from '../../../hooks/useAction';
import { GroupedCard } from '../../GroupedCard';
import { Row } from '../../Row';
import { useWatermarkMessages } from './useWatermarkMessages';

const FILE_OPTIONS = { mimeTypes: ['image/png', 'image/jpeg'], allowsMultiple: false };

interface WatermarkImagePickerProps {
  imageFile: LocalFile | undefined;
  onChange: (imageFile: LocalFile) => void;
}

export function WatermarkImagePicker({
  imageFile,
  onChange,
}: WatermarkImagePickerProps): ReactElement {
  const t = useWatermarkMessages();
  const pickFile = useAction(async ({ services }) => {
    const files = await services.filePicker.pickFiles(FILE_OPTIONS);
    files.forEach(onChange);
  });
  return (
    <GroupedCard footnote={imageFile?.name ?? t('imageHint')}>
      <Row icon={FolderOpen} label={t('chooseFile')} onPress={pickFile.mutate} />
    </GroupedCard>
  );
}
