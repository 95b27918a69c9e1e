import { Image } from 'expo-image';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { ImagePagePreview } from '../../../components/scanning/ImagePagePreview';
import { PageOrderBar } from '../../../components/scanning/PageOrderBar';
import { PageStrip } from '../../../components/scanning/PageStrip';
import type { PageSize } from '../../../core/scan/pageLayout';
import { SPACING } from '../../../theme/tokens';
import type { PickedPhotos } from '../data/usePickedPhotos';
import { useImageToPdfMessages } from '../useImageToPdfMessages';

const PREVIEW_HEIGHT_FRACTION = 0.34;

/** Previews and orders photos, of which there is at least one. */
export function PhotoArranger({
  photos,
  isPicking,
  addPhotos,
  movePhoto,
  removePhoto,
  pageSize,
}: PickedPhotos & { pageSize: PageSize }): ReactElement {
  const t = useImageToPdfMessages();
  const previewHeight = PREVIEW_HEIGHT_FRACTION * useWindowDimensions().height;
  const [selectedPhoto, setSelectedPhoto] = useState(photos[0]);
  const selectedIndex = photos.indexOf(selectedPhoto);

  function removeSelectedPhoto(): void {
    setSelectedPhoto(photos.at(selectedIndex + 1) ?? photos[Math.max(0, selectedIndex - 1)]);
    removePhoto(selectedPhoto);
  }

  return (
    <View style={styles.arranger}>
      <View style={{ height: previewHeight }}>
        <ImagePagePreview uri={selectedPhoto.uri} pageSize={pageSize} />
      </View>
      <View style={styles.actions}>
        <IconButton icon={Trash} label={t('removePhoto')} onPress={removeSelectedPhoto} />
        <PageOrderBar pageIndex={selectedIndex} pageCount={photos.length} onMove={movePhoto} />
        <IconButton
          icon={ImagePlus}
          label={t('addPhotos')}
          isDisabled={isPicking}
          onPress={addPhotos}
        />
      </View>
      <PageStrip
        pages={photos}
        selectedIndex={selectedIndex}
        getKey={({ uri }) => uri}
        renderThumbnail={({ uri }) => (
          <Image
            aria-hidden
            source={{ uri }}
            cachePolicy="memory"
            style={StyleSheet.absoluteFill}
          />
        )}
        onSelect={setSelectedPhoto}
        onMove={movePhoto}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  arranger: { gap: SPACING.xs },
  actions: { flexDirection: 'row', justifyContent: 'space-between' },
});
