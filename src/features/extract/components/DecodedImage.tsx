import { Image } from 'expo-image';
import ImageIcon from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { LoadingState } from '../../../components/QueryView';
import { hasErrorCode } from '../../../core/AppError';
import type { Document } from '../../../core/entities/Document';
import { fitSize, type Size } from '../../../core/geometry/shapes';
import type { EmbeddedImage } from '../../../core/operations/listEmbeddedResources';
import { useErrorMessage } from '../../../i18n/useErrorMessage';
import { SPACING } from '../../../theme/tokens';
import { useImageUri } from '../data/useImageUri';
import { useExtractMessages } from '../useExtractMessages';
import { Checkerboard } from './Checkerboard';

export interface ImageProps {
  document: Document;
  image: EmbeddedImage;
  /** The image's index in the document's list. */
  index: number;
}

/** Fills its parent with an embedded image, or with the reason why it cannot be shown. */
export function DecodedImage({
  document,
  image,
  index,
  maxSizePx,
}: ImageProps & { maxSizePx: number }): ReactElement {
  const t = useExtractMessages();
  const getErrorMessage = useErrorMessage();
  const [bounds, setBounds] = useState<Size>({ width: 0, height: 0 });
  const { data: uri, error, isPending } = useImageUri(document, index, maxSizePx);
  // A JPEG is copied without decoding it, so it can be shared at any size.
  const lacksOnlyPreview = hasErrorCode(error, 'embeddedImageTooLarge') && !image.error;
  return (
    <View style={styles.area} onLayout={({ nativeEvent }) => setBounds(nativeEvent.layout)}>
      {isPending && <LoadingState />}
      {error && (
        <>
          <Icon icon={lacksOnlyPreview ? ImageIcon : ImageOff} color="textSecondary" size={28} />
          <AppText variant="caption" color="textSecondary" isCentered>
            {lacksOnlyPreview ? t('noPreview') : getErrorMessage(error)}
          </AppText>
        </>
      )}
      {uri !== undefined && (
        <View aria-hidden style={[styles.image, fitSize(image, bounds)]}>
          {image.hasTransparency && <Checkerboard />}
          {/* The disk cache would keep images of deleted and protected documents. */}
          <Image
            source={{ uri }}
            recyclingKey={String(index)}
            cachePolicy="memory"
            contentFit="fill"
            style={StyleSheet.absoluteFill}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  image: { position: 'absolute', minWidth: 1, minHeight: 1, pointerEvents: 'none' },
});
