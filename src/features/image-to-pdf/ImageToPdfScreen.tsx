import Images from 'lucide-react-native/icons/images';
import { useEffect, useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { GroupedCard } from '../../components/GroupedCard';
import { PageSizeRow } from '../../components/scanning/PageSizeRow';
import { TitleField } from '../../components/scanning/TitleField';
import { useDatedTitle } from '../../components/scanning/useDatedTitle';
import { ToolScreen } from '../../components/tools/ToolScreen';
import { ToolStartScreen } from '../../components/tools/ToolStartScreen';
import { useToolSource } from '../../components/tools/useToolSource';
import type { LocalFile } from '../../core/ports/FileStore';
import { useDefaultPageSize } from '../../hooks/useDefaultPageSize';
import { useFolders } from '../../hooks/useFolders';
import { imageToPdfTool } from '../../use-cases/tools/imageToPdfTool';
import { PhotoArranger } from './components/PhotoArranger';
import { usePickedPhotos } from './data/usePickedPhotos';
import { useImageToPdfMessages } from './useImageToPdfMessages';

interface ImageToPdfScreenProps {
  /** Where the PDF goes. */
  folderId: string | undefined;
  /** From another app. Any link can name a file, so this screen never deletes them. */
  sharedPhotos: LocalFile[];
  startsWithPicker: boolean;
}

export function ImageToPdfScreen({
  folderId,
  sharedPhotos,
  startsWithPicker,
}: ImageToPdfScreenProps): ReactElement {
  const t = useImageToPdfMessages();
  const source = useToolSource();
  const folder = useFolders().find(({ id }) => id === folderId);
  const defaultTitle = useDatedTitle(t('titlePrefix'));
  const [title, setTitle] = useState(defaultTitle);
  const [pageSize, setPageSize] = useState(useDefaultPageSize());
  const pickedPhotos = usePickedPhotos(sharedPhotos);
  const { photos, isPicking, addPhotos } = pickedPhotos;

  useEffect(() => {
    if (startsWithPicker) {
      addPhotos();
    }
  }, [startsWithPicker, addPhotos]);

  if (photos.length === 0) {
    return (
      <ToolStartScreen
        toolId="imageToPdf"
        footer={
          <Button icon={Images} label={t('choosePhotos')} isBusy={isPicking} onPress={addPhotos} />
        }
      />
    );
  }
  const options = {
    photos,
    pageSize,
    title: title.trim() || defaultTitle,
    folderId: folder?.id ?? null,
  };
  return (
    <ToolScreen tool={imageToPdfTool} source={source} options={options}>
      <PhotoArranger {...pickedPhotos} pageSize={pageSize} />
      <GroupedCard footnote={t('privacyNote')}>
        <PageSizeRow value={pageSize} onChange={setPageSize} />
      </GroupedCard>
      <TitleField value={title} defaultTitle={defaultTitle} onChange={setTitle} />
    </ToolScreen>
  );
}
