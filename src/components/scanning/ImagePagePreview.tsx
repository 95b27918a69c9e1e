import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { fitSize, type Size } from '../../core/geometry/shapes';
import { layOutImagePage, type PageSize } from '../../core/scan/pageLayout';
import { createStyles } from '../../theme/createStyles';
import { PAPER_COLOR } from '../../theme/tokens';
import { MeasuredView } from '../MeasuredView';

const PLACEHOLDER_IMAGE_SIZE = { width: 3, height: 4 };

/** Fills its parent with an image on its page, padded as it will be in the PDF. */
export function ImagePagePreview({
  uri,
  pageSize,
}: {
  uri: string;
  pageSize: PageSize;
}): ReactElement {
  const styles = useStyles();
  const [imageSize, setImageSize] = useState<Size>(PLACEHOLDER_IMAGE_SIZE);
  const { size } = layOutImagePage(imageSize, pageSize);
  return (
    <MeasuredView>
      {(bounds) => (
        <View aria-hidden style={[styles.page, fitSize(size, bounds)]}>
          <Image
            source={{ uri }}
            contentFit="contain"
            cachePolicy="memory"
            onLoad={({ source }) => setImageSize(source)}
            style={StyleSheet.absoluteFill}
          />
        </View>
      )}
    </MeasuredView>
  );
}

const useStyles = createStyles((colors) => ({
  page: {
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.outline,
    backgroundColor: PAPER_COLOR,
  },
}));
