import { Redirect, router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { DocumentGate } from '../../components/documents/DocumentGate';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useCommonMessages } from '../../i18n/useCommonMessages';
import { CENTERED_COLUMN, SPACING } from '../../theme/tokens';
import { NO_RESOURCES } from '../../use-cases/tools/extractTool';
import { DecodedImage, type ImageProps } from './components/DecodedImage';
import { ResourceLoader } from './components/ResourceLoader';
import { ShareFooter } from './components/ShareFooter';
import { ZoomableView } from './components/ZoomableView';
import { useExtraction } from './data/useExtraction';
import { useExtractMessages } from './useExtractMessages';
import { useResourceFacts } from './useResourceFacts';

const PREVIEW_SIZE_PX = 2400;

interface ImagePreviewScreenProps {
  documentId: string;
  imageIndex: number;
}

export function ImagePreviewScreen({
  documentId,
  imageIndex,
}: ImagePreviewScreenProps): ReactElement {
  return (
    <DocumentGate documentId={documentId}>
      {(document) => (
        <ResourceLoader document={document}>
          {({ images }) =>
            imageIndex in images ? (
              <ImagePreview
                document={document}
                image={images[imageIndex]}
                index={imageIndex}
                imageCount={images.length}
              />
            ) : (
              <Redirect
                href={{ pathname: '/tools/extract', params: { documentIds: documentId } }}
              />
            )
          }
        </ResourceLoader>
      )}
    </DocumentGate>
  );
}

function ImagePreview({
  imageCount,
  ...imageProps
}: ImageProps & { imageCount: number }): ReactElement {
  const t = useExtractMessages();
  const common = useCommonMessages();
  const { document, image, index } = imageProps;
  const extraction = useExtraction(document);
  const { dimensions, file, pages } = useResourceFacts().describeImage(image);
  return (
    <Screen>
      <Header title={t('imagePosition', { number: index + 1, count: imageCount })} />
      <ZoomableView key={index} label={t('imageNumber', { number: index + 1 })}>
        <DecodedImage {...imageProps} maxSizePx={PREVIEW_SIZE_PX} />
      </ZoomableView>
      <View style={styles.pager}>
        <IconButton
          icon={ChevronLeft}
          label={t('previousImage')}
          isDisabled={index === 0}
          onPress={() => router.setParams({ imageIndex: index - 1 })}
        />
        <View style={styles.facts}>
          <AppText variant="bodyStrong" isCentered>
            {dimensions}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={2} isCentered>
            {file} · {pages}
          </AppText>
        </View>
        <IconButton
          icon={ChevronRight}
          label={t('nextImage')}
          isDisabled={index === imageCount - 1}
          onPress={() => router.setParams({ imageIndex: index + 1 })}
        />
      </View>
      <ShareFooter
        extraction={extraction}
        selection={{ ...NO_RESOURCES, imageIndexes: [index] }}
        label={common('share')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  pager: {
    ...CENTERED_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  facts: { flex: 1 },
});
