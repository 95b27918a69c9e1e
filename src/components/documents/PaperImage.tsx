import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { fitSize, type Size } from '../../core/geometry/shapes';
import { createStyles } from '../../theme/createStyles';
import { Icon, type IconComponent } from '../Icon';

const PLACEHOLDER_PAGE_SIZE = { width: 3, height: 4 };

interface PaperImageProps {
  /** Undefined while the page is rendering. */
  uri: string | undefined;
  /** The box in which the page is centred. */
  bounds: Size;
  /** Stands in for a page that cannot be shown. */
  placeholderIcon?: IconComponent;
}

/** A rendered page with its outline. */
export function PaperImage({ uri, bounds, placeholderIcon }: PaperImageProps): ReactElement {
  const styles = useStyles();
  const [imageSize, setImageSize] = useState<Size>(PLACEHOLDER_PAGE_SIZE);
  return (
    <View aria-hidden style={[styles.centered, bounds]}>
      <View
        style={[
          styles.centered,
          styles.paper,
          fitSize(uri ? imageSize : PLACEHOLDER_PAGE_SIZE, bounds),
        ]}
      >
        {uri !== undefined && (
          <Image
            source={{ uri }}
            recyclingKey={uri}
            // The disk cache would keep pages of deleted and protected documents.
            cachePolicy="memory"
            onLoad={({ source }) => setImageSize(source)}
            style={StyleSheet.absoluteFill}
          />
        )}
        {placeholderIcon && <Icon icon={placeholderIcon} color="textSecondary" />}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  centered: { alignItems: 'center', justifyContent: 'center' },
  paper: {
    overflow: 'hidden',
    borderRadius: 4,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.outline,
    backgroundColor: colors.border,
    pointerEvents: 'none',
  },
}));
