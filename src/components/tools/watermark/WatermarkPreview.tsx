import { skipToken, useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Document } from '../../../core/entities/Document';
import { fitSize, type Size } from '../../../core/geometry/shapes';
import type { WatermarkStyle } from '../../../core/operations/addWatermark';
import { renderWatermark } from '../../../core/operations/renderWatermark';
import { layOutWatermark } from '../../../core/tools/layOutWatermark';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useRuntime } from '../../../hooks/useRuntime';
import { useErrorMessage } from '../../../i18n/useErrorMessage';
import { Notice } from '../../Notice';
import { PagePreview } from '../PagePreview';
import type { WatermarkForm } from './useWatermarkForm';
import { useWatermarkMessages } from './useWatermarkMessages';

const HEIGHT_RATIO = 0.32;
const TYPING_DELAY_MS = 150;

interface WatermarkPreviewProps {
  document: Document;
  form: WatermarkForm;
}

/** Lays the engine's own rendering of the mark over the page, so sliders need no request. */
export function WatermarkPreview({ document, form }: WatermarkPreviewProps): ReactElement {
  const t = useWatermarkMessages();
  const getErrorMessage = useErrorMessage();
  const { engine } = useRuntime();
  const [pageIndex, setPageIndex] = useState(0);
  const { kind, color } = form.fields;
  const typedText = useDebouncedValue(form.fields.text, TYPING_DELAY_MS);
  const text = kind === 'text' && typedText.trim() !== '' ? typedText : undefined;
  const imageFile = kind === 'image' ? form.fields.imageFile : undefined;
  const request = { inputFiles: imageFile ? [imageFile] : [], options: { text, color } };
  const { data: mark, error } = useQuery({
    queryKey: [renderWatermark.name, kind, request],
    queryFn: text || imageFile ? () => engine.run(renderWatermark, request) : skipToken,
    placeholderData: (previousMark, previousQuery) =>
      previousQuery?.queryKey[1] === kind ? previousMark : undefined,
    gcTime: 0,
  });
  const isPageMarked = form.options && (form.options.pageIndexes?.includes(pageIndex) ?? true);

  return (
    <>
      {error && <Notice tone="error" message={getErrorMessage(error)} />}
      <PagePreview
        document={document}
        pageIndex={pageIndex}
        onChangePage={setPageIndex}
        heightRatio={HEIGHT_RATIO}
      >
        {({ image, imageSize, bounds }) => {
          const pageSize = fitSize(imageSize, bounds);
          return (
            <View accessible role="img" aria-label={t('preview')} style={[styles.page, pageSize]}>
              {image}
              {mark && isPageMarked && (
                <Marks
                  uri={mark.outputFiles[0].uri}
                  markSize={mark.result}
                  pageSize={pageSize}
                  style={form.style}
                />
              )}
            </View>
          );
        }}
      </PagePreview>
    </>
  );
}

interface MarksProps {
  uri: string;
  markSize: Size;
  pageSize: Size;
  style: WatermarkStyle;
}

function Marks({ uri, markSize, pageSize, style }: MarksProps): ReactElement[] {
  const { size, centers } = layOutWatermark(pageSize, markSize, style);
  const transform = [{ rotate: `${-style.rotationDeg}deg` }];
  return centers.map(({ x, y }, index) => (
    <Image
      key={index}
      source={{ uri }}
      cachePolicy="memory"
      contentFit="fill"
      // Downscaling would decode the image again at each step of the size slider.
      allowDownscaling={false}
      style={{
        ...size,
        position: 'absolute',
        left: x - size.width / 2,
        top: y - size.height / 2,
        opacity: style.opacity,
        transform,
      }}
    />
  ));
}

const styles = StyleSheet.create({ page: { overflow: 'hidden', pointerEvents: 'none' } });
