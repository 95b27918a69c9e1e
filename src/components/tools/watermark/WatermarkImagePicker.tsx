import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';

import type { LocalFile } from '../../../core/ports/FileStore';
import { useAction } from '../../../hooks/useAction';
import { prepareWatermarkImage } from '../../../use-cases/tools/prepareWatermarkImage';
import { GroupedCard } from '../../GroupedCard';
import { Row } from '../../Row';
import { usePickers } from '../../usePickers';
import { useWatermarkMessages } from './useWatermarkMessages';

const PICKER_OPTIONS = { mimeTypes: ['image/*'], allowsMultiple: false };

interface WatermarkImagePickerProps {
  imageFile: LocalFile | undefined;
  onChange: (imageFile: LocalFile) => void;
}

export function WatermarkImagePicker({
  imageFile,
  onChange,
}: WatermarkImagePickerProps): ReactElement {
  const t = useWatermarkMessages();
  const pickers = usePickers();
  const pickImage = useAction(async (runtime, pickerName: keyof typeof pickers) => {
    const pickedFile = (await pickers[pickerName](PICKER_OPTIONS)).at(0);
    if (pickedFile) {
      onChange(await prepareWatermarkImage(runtime, pickedFile));
    }
  });
  return (
    <GroupedCard footnote={imageFile ? t('chosenImage', { name: imageFile.name }) : t('imageHint')}>
      <Row icon={Images} label={t('choosePhoto')} onPress={() => pickImage.mutate('pickPhotos')} />
      <Row
        icon={FolderOpen}
        label={t('chooseFile')}
        onPress={() => pickImage.mutate('pickFiles')}
      />
    </GroupedCard>
  );
}
