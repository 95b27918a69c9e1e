import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Size } from '../core/geometry/shapes';

/** Fills the free space of its parent and centres content that needs to know that space's size. */
export function MeasuredView({ children }: { children: (size: Size) => ReactNode }): ReactElement {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  return (
    <View onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)} style={styles.container}>
      {size.width > 0 && size.height > 0 && children(size)}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
