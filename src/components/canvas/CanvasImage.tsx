import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

interface CanvasImageProps {
  uri: string;
  /** Resamples to the layout size, which suits only a view that is laid out at its zoomed size. */
  allowDownscaling?: boolean;
}

/** Fills its parent with an image from the engine. */
export function CanvasImage({ uri, allowDownscaling = false }: CanvasImageProps): ReactElement {
  return (
    <Image
      source={{ uri }}
      alt=""
      // The disk cache would keep the content of deleted and protected documents.
      cachePolicy="none"
      // expo-image never downscales an image that it stretches.
      contentFit={allowDownscaling ? 'contain' : 'fill'}
      allowDownscaling={allowDownscaling}
      style={StyleSheet.absoluteFill}
    />
  );
}
